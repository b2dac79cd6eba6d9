import { expect, type Page } from '@playwright/test';

import { solvePrompt } from '@/test/helpers/solvePrompt';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function tapButton(page: Page, name: string | RegExp) {
  return getButton(page, name).tap();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).tap();
}

/** Accepts the default plan, without a reminder. */
export async function completeOnboarding(page: Page) {
  await tapButton(page, 'Next');
  await tapButton(page, 'Next');
  await tapButton(page, 'Not now');
}

export async function readQuestion(page: Page) {
  return solvePrompt(await page.getByTestId('prompt').getAttribute('aria-label'));
}

/** Answers each of a session's `questionCount` questions correctly, up to Results. */
export async function finishSession(page: Page, questionCount: number) {
  for (let number = 1; number <= questionCount; number += 1) {
    await expect(page.getByLabel(`Question ${number} of ${questionCount}`)).toBeVisible();
    await tapButton(page, (await readQuestion(page)).answerText);
    await tapButton(page, 'Continue');
  }
}
