import { expect, test } from '@playwright/test';
import { addDays } from 'date-fns/addDays';

import { finishSession, tapButton } from './interactions';

test('progress from onboarding and a coaching session is due after a reload the next day', async ({
  page,
}) => {
  await page.goto('/');
  await tapButton(page, 'Next');
  await page.getByRole('radio', { name: /^5 minutes/ }).tap();
  await tapButton(page, 'Next');
  await tapButton(page, 'Not now');

  await tapButton(page, 'Start');
  await finishSession(page, 10);
  await expect(page.getByLabel('Accuracy: 100%')).toBeVisible();

  await page.clock.setSystemTime(addDays(new Date(), 1));
  await page.reload();
  await expect(page.getByLabel('1-day streak')).toBeVisible();
  await expect(page.getByText('10 due for review')).toBeVisible();
});
