import { expect, test } from '@playwright/test';

import { getStory } from '@/src/data/stories';

import { completeOnboarding, openTab, tapButton } from './interactions';

// A browser fetches PNG flags, which a phone has as bundled files, so this uses a flag of shapes.
test('an atlas entry opens in full with the network off', async ({ context, page }) => {
  await page.goto('/');
  await completeOnboarding(page);
  await context.setOffline(true);

  await openTab(page, 'Atlas');
  await page.getByRole('searchbox').fill('paris');
  await tapButton(page, 'France, capital Paris');

  const { culture, landmarks, food } = getStory('FRA');
  const blurbs = [...landmarks, ...food].map((entry) => entry.blurb);
  for (const text of ['643,801 km²', culture, ...blurbs]) {
    await expect(page.getByText(text)).toBeVisible();
  }
  await expect(page.getByLabel('Map of France with Paris marked').locator('svg')).toBeVisible();
});
