import { expect, test } from '@playwright/test';

import { getButton, openTab, tapButton } from './interactions';

test('a trip plan made in onboarding survives a reload', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('radio', { name: 'My next trip' }).tap();
  await tapButton(page, /^Countries/);
  await page.getByRole('searchbox').fill('ivory coast');
  await page.getByRole('checkbox').first().tap();
  await tapButton(page, 'Done (1 country)');
  await tapButton(page, 'Next');
  await page.getByRole('radio', { name: '15 minutes' }).tap();
  await tapButton(page, 'Next');
  await tapButton(page, 'Not now');
  await page.getByRole('tablist').waitFor();

  await page.reload();
  await openTab(page, 'Settings');

  await expect(
    getButton(page, 'Edit study plan: Trip to 1 country, 15 minutes a day'),
  ).toBeVisible();
});
