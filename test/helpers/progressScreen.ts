import { openTab } from './interactions';
import { renderApp } from './renderApp';

/** Launches the app for a learner who has answered before, and opens the Progress tab. */
export async function openProgress({ progress, ...options }: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({
    ...options,
    progress: { activity: { '2027-01-07': 20 }, ...progress },
  });
  await openTab('Progress');
  return app;
}
