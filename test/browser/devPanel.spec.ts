import { expect, test } from '@playwright/test';

test('the dev clock offset survives a reload', async ({ page }) => {
  await page.clock.install({ time: new Date(2027, 0, 8, 9) });
  await page.goto('/');
  await page.getByRole('button', { name: 'Developer panel' }).tap();
  await page.getByRole('button', { name: '+1 week' }).tap();

  await page.reload();
  await page.getByRole('button', { name: 'Developer panel' }).tap();

  await expect(page.getByText('1/15/2027')).toBeVisible();
});
