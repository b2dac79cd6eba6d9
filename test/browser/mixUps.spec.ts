import { expect, test } from '@playwright/test';

import { countries } from '@/src/data/countries';

import {
  completeOnboarding,
  finishSession,
  openTab,
  readQuestion,
  tapButton,
} from './interactions';

test('a new learner compares and drills two countries after confusing them', async ({ page }) => {
  await page.goto('/');
  await completeOnboarding(page);
  await openTab(page, 'Progress');
  await tapButton(page, 'Start learning');

  const { country, answerText } = await readQuestion(page);
  const choiceTexts = await page.getByTestId('choice').allInnerTexts();
  const wrongText = choiceTexts.find((text) => text !== answerText);
  const chosen = countries.find(({ name, capital }) => [name, capital].includes(wrongText));
  await tapButton(page, wrongText);
  await tapButton(page, 'Close');
  await tapButton(page, 'Leave');

  await tapButton(page, /Mixed up once/);
  await expect(page.getByRole('heading', { name: country.name, exact: true })).toBeVisible();
  await expect(page.getByRole('heading', { name: chosen.name, exact: true })).toBeVisible();

  await tapButton(page, 'Practice both');
  await finishSession(page, 4);
  await expect(page.getByLabel('Accuracy: 100%')).toBeVisible();
});
