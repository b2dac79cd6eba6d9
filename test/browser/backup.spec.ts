import { expect, type Page, test } from '@playwright/test';

import { completeOnboarding, openTab, tapButton } from './interactions';

async function importBackup(page: Page, filePath: string) {
  await openTab(page, 'Settings');
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, /^Import backup/);
  await (await fileChooser).setFiles(filePath);
  await tapButton(page, 'Replace and import');
  await page.getByText('Backup imported').waitFor();
}

test('an exported backup restores the plan and streak on a fresh install', async ({ page }) => {
  await page.clock.install({ time: new Date(2027, 0, 9, 12) });
  await page.goto('/');
  await completeOnboarding(page);
  await importBackup(page, 'test/fixtures/backup-v1.json');
  const download = page.waitForEvent('download');
  await tapButton(page, /^Export backup/);
  const exportedPath = await (await download).path();

  await page.evaluate(() => localStorage.clear());
  await page.reload();
  await completeOnboarding(page);
  await importBackup(page, exportedPath);
  await page.reload();

  await expect(page.getByText('0 of 2 for your trip')).toBeVisible();
  await expect(page.getByRole('img', { name: '2-day streak' })).toBeVisible();
});
