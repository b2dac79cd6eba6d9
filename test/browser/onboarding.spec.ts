import { expect, test } from '@playwright/test';

test('a trip plan made in onboarding survives a reload', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('radio', { name: 'My next trip' }).tap();
  await page.getByRole('button', { name: 'Countries' }).tap();
  await page.getByRole('searchbox').fill('ivory coast');
  await page.getByRole('checkbox').first().tap();
  await page.getByRole('button', { name: 'Done (1 country)' }).tap();
  await page.getByRole('button', { name: 'Next' }).tap();
  await page.getByRole('radio', { name: '15 minutes' }).tap();
  await page.getByRole('button', { name: 'Next' }).tap();
  await page.getByRole('button', { name: 'Not now' }).tap();
  await page.getByRole('tablist').waitFor();

  await page.reload();
  await page.getByRole('tab', { name: 'Settings' }).tap();

  await expect(
    page.getByRole('button', { name: 'Trip to 1 country, 15 minutes a day' }),
  ).toBeVisible();
});
