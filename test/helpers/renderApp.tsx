import { renderAsync, screen } from '@testing-library/react-native';

import { createFakeServices, type FakeServices } from '@/dev/fakes/createFakeServices';
import { App } from '@/src/App';
import { SystemDateTimePicker } from '@/src/components/picker/SystemDateTimePicker';
import { planRecord, progressRecord, settingsRecord } from '@/src/storage/records';
import { createRecordStorage, type RecordDefinition } from '@/src/storage/recordStorage';
import type { Plan } from '@/src/types/plan';
import type { Settings } from '@/src/types/settings';

import { createPlan, createProgress } from './builders';
import { PHONE_WINDOW, setWindow } from './device';

interface RenderAppOptions {
  /** Fakes that the test has prepared before the launch. */
  services?: FakeServices;
  /** Overrides for the stored plan; `null` stores none, as on a fresh install. */
  plan?: Partial<Plan> | null;
  progress?: Parameters<typeof createProgress>[0];
  settings?: Partial<Settings>;
  isPro?: boolean;
  now?: Date;
  window?: Parameters<typeof setWindow>[0];
}

/** Launches the whole app on fakes, and resolves once its first screen is shown. */
export async function renderApp({
  services = createFakeServices(),
  plan = {},
  progress,
  settings,
  isPro = false,
  now,
  window = PHONE_WINDOW,
}: RenderAppOptions = {}) {
  // Animations, list batches and retries then run only when a test advances the timers.
  // Microtasks stay real, because a gesture reaches React through one.
  jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });
  const storage = createRecordStorage(services.keyValueStorage, { onFailure() {}, onIdle() {} });
  if (plan) await storage.writeOnce(planRecord, createPlan(plan));
  if (progress) await storage.writeOnce(progressRecord, createProgress(progress));
  if (settings) {
    await storage.writeOnce(settingsRecord, { ...settingsRecord.defaultValue, ...settings });
  }
  if (now) services.clock.setNow(now);
  if (isPro) services.billing.setPro(true);
  setWindow(window);

  async function launchApp() {
    await renderAsync(<App services={{ ...services, DateTimePicker: SystemDateTimePicker }} />);
    await screen.findAllByRole('heading');
  }

  await launchApp();

  return {
    services,
    readRecord: <T,>(record: RecordDefinition<T>) => storage.read(record),
    /** Closes the app, then launches it on the same storage and fakes. */
    relaunchApp: async () => {
      await screen.unmountAsync();
      await launchApp();
    },
  };
}
