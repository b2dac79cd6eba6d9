import { expect, test } from '@playwright/test';

import { tapButton } from './interactions';

test('the dev clock offset survives a reload', async ({ page }) => {
  await page.clock.install({ time: new Date(2027, 0, 8, 9) });
  await page.goto('/');
  await tapButton(page, 'Developer panel');
  await tapButton(page, '+1 week');

  await page.reload();
  await tapButton(page, 'Developer panel');

  await expect(page.getByText('1/15/2027')).toBeVisible();
});
