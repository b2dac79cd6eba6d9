import { expect, test } from '@playwright/test';
import { addDays } from 'date-fns/addDays';

import { solvePrompt } from '@/test/helpers/solvePrompt';

test('progress from onboarding and a coaching session is due after a reload the next day', async ({
  page,
}) => {
  const tapButton = (name) => page.getByRole('button', { name, exact: true }).tap();
  await page.goto('/');
  await tapButton('Next');
  await page.getByRole('radio', { name: /^5 minutes/ }).tap();
  await tapButton('Next');
  await tapButton('Not now');

  await tapButton('Start');
  for (let number = 1; number <= 10; number += 1) {
    await expect(page.getByLabel(`Question ${number} of 10`)).toBeVisible();
    await tapButton(
      solvePrompt(await page.getByTestId('prompt').getAttribute('aria-label')).answerText,
    );
    await tapButton('Continue');
  }
  await expect(page.getByLabel('Accuracy: 100%')).toBeVisible();

  await page.clock.setSystemTime(addDays(new Date(), 1));
  await page.reload();
  await expect(page.getByLabel('1-day streak')).toBeVisible();
  await expect(page.getByText('10 due for review')).toBeVisible();
});
