import { expect, test } from '@playwright/test';

import { getStory } from '@/src/data/stories';

// A browser fetches PNG flags, which a phone has as bundled files, so this uses a flag of shapes.
test('an atlas entry opens in full with the network off', async ({ context, page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Next' }).tap();
  await page.getByRole('button', { name: 'Next' }).tap();
  await page.getByRole('button', { name: 'Not now' }).tap();
  await context.setOffline(true);

  await page.getByRole('tab', { name: 'Atlas' }).tap();
  await page.getByRole('searchbox').fill('paris');
  await page.getByRole('button', { name: 'France, capital Paris' }).tap();

  const { culture, landmarks, food } = getStory('FRA');
  const blurbs = [...landmarks, ...food].map((entry) => entry.blurb);
  for (const text of ['643,801 km²', culture, ...blurbs]) {
    await expect(page.getByText(text)).toBeVisible();
  }
  await expect(page.getByLabel('Map of France with Paris marked').locator('svg')).toBeVisible();
});
