import { act, screen } from '@testing-library/react-native';

import { createItem } from '@/test/helpers/builders';
import { returnToForeground } from '@/test/helpers/device';
import { pressButton } from '@/test/helpers/interactions';
import { answerQuestions } from '@/test/helpers/quiz';
import { renderApp } from '@/test/helpers/renderApp';

const coachingUsage = { date: '2027-01-08', coachingUsedToday: 1, remainingCount: 0 };

describe("after today's coaching session", () => {
  test('a free learner gets the Paywall for another', async () => {
    await renderApp({ progress: { coachingUsage } });
    await pressButton(/Another session/);
    expect(screen.getByRole('heading', { name: 'Terrapin Pro' })).toBeOnTheScreen();
  });

  test('a free learner can start one on the next date', async () => {
    const { services } = await renderApp({ progress: { coachingUsage } });
    services.clock.advance({ days: 1 });
    await returnToForeground();
    await pressButton('Start');
    expect(screen.getByLabelText('Question 1 of 20')).toBeOnTheScreen();
  });

  test('a subscriber can start another', async () => {
    await renderApp({ progress: { coachingUsage }, isPro: true });
    await pressButton('Another session');
    expect(screen.getByLabelText('Question 1 of 20')).toBeOnTheScreen();
  });
});

test('offers the remaining questions after an app kill', async () => {
  const { relaunchApp } = await renderApp();
  await pressButton('Start');
  await answerQuestions([true, false]);
  await relaunchApp();
  await pressButton('Continue');
  expect(screen.getByLabelText('Question 1 of 18')).toBeOnTheScreen();
});

test("shows yesterday's answers as due after a relaunch", async () => {
  const { services, relaunchApp } = await renderApp();
  await pressButton('Start');
  await answerQuestions([true, true]);
  services.clock.advance({ days: 1 });
  await relaunchApp();
  expect(screen.getByText('2 due for review · 18 new · about 10 min')).toBeOnTheScreen();
});

test('updates the due count at midnight', async () => {
  const items = [createItem('FRA', { daysAgo: 0 })];
  const { services } = await renderApp({ progress: { items }, now: new Date(2027, 0, 8, 23, 59) });
  services.clock.advance({ seconds: 61 });
  await act(() => jest.advanceTimersByTimeAsync(61_000));
  expect(screen.getByText(/^1 due for review/)).toBeOnTheScreen();
});

test('shares a daily result that names no country', async () => {
  const results = [false, ...Array(9).fill(true)];
  const { services } = await renderApp({
    progress: { dailyResults: [{ date: '2027-01-08', score: 9, total: 10, results }] },
  });
  await pressButton(/Daily quiz/);
  await pressButton('Share result');
  expect(services.textSharing.sharedMessages).toEqual([
    `Terrapin daily quiz, 2027-01-08: 9/10\n❌${'✅'.repeat(9)}`,
  ]);
});

test('an interrupted daily quiz continues with its question number', async () => {
  const results = [true, true, false];
  await renderApp({
    progress: { dailyResults: [{ date: '2027-01-08', score: 2, total: 10, results }] },
  });
  await pressButton(/Daily quiz/);
  expect(screen.getByLabelText('Question 4 of 10')).toBeOnTheScreen();
});
