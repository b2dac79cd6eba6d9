import { expect, test } from '@playwright/test';

import { completeOnboarding, getButton, tapButton } from './interactions';

/** Taps twice at one position, with the page's timers stopped between the taps. */
async function doubleTapButton(page, name) {
  await getButton(page, name).tap({ trial: true });
  const { x, y, width, height } = await getButton(page, name).boundingBox();
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 10_000));
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.clock.runFor(100);
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.clock.resume();
}

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  await page.goto('/');
});

test('a double tap on Next skips no onboarding step', async ({ page }) => {
  await doubleTapButton(page, 'Next');

  await expect(page.getByRole('radio', { name: /^5 minutes/ })).toBeVisible();
});

test('a double tap on Check keeps the feedback', async ({ page }) => {
  await completeOnboarding(page);
  await tapButton(page, /^Capitals/);
  await page.getByRole('switch', { name: 'Type the answers' }).tap();
  await tapButton(page, 'Start 10 questions');
  await page.getByLabel('Type the capital').fill('Atlantis');

  await doubleTapButton(page, 'Check');

  await expect(getButton(page, 'Continue')).toBeVisible();
});

test('a double tap on Start leaves the first question unanswered', async ({ page }) => {
  await completeOnboarding(page);

  await doubleTapButton(page, 'Start');

  await expect(page.getByTestId('choice').first()).toBeEnabled();
});
