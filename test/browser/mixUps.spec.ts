import { expect, test } from '@playwright/test';

import { countries } from '@/src/data/countries';
import { solvePrompt } from '@/test/helpers/solvePrompt';

test('a new learner compares and drills two countries after confusing them', async ({ page }) => {
  const tapButton = (name) => page.getByRole('button', { name, exact: true }).tap();
  const readQuestion = async () =>
    solvePrompt(await page.getByTestId('prompt').getAttribute('aria-label'));
  await page.goto('/');
  await tapButton('Next');
  await tapButton('Next');
  await tapButton('Not now');
  await page.getByRole('tab', { name: 'Progress' }).tap();
  await tapButton('Start learning');

  const { country, answerText } = await readQuestion();
  const choiceTexts = await page.getByTestId('choice').allInnerTexts();
  const wrongText = choiceTexts.find((text) => text !== answerText);
  const chosen = countries.find(({ name, capital }) => [name, capital].includes(wrongText));
  await tapButton(wrongText);
  await tapButton('Close');
  await tapButton('Leave');

  await tapButton(/Mixed up once/);
  await expect(page.getByRole('heading', { name: country.name, exact: true })).toBeVisible();
  await expect(page.getByRole('heading', { name: chosen.name, exact: true })).toBeVisible();

  await tapButton('Practice both');
  for (let number = 1; number <= 4; number += 1) {
    await expect(page.getByLabel(`Question ${number} of 4`)).toBeVisible();
    await tapButton((await readQuestion()).answerText);
    await tapButton('Continue');
  }
  await expect(page.getByLabel('Accuracy: 100%')).toBeVisible();
});
