import { screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import { progressRecord } from '@/src/storage/records';
import { createItem, NOW } from '@/test/helpers/builders';
import { pressButton, pressByRole } from '@/test/helpers/interactions';
import {
  answerCorrectly,
  answerQuestions,
  answerWrongly,
  finishSession,
  readQuestion,
} from '@/test/helpers/quiz';
import { renderApp } from '@/test/helpers/renderApp';

async function advanceToCountry(countryId) {
  while (readQuestion().country.id !== countryId) await answerQuestions([true]);
}

test('acceptance 1: onboarding with 10 minutes leads to a 20-question card and a streak of 0', async () => {
  await renderApp({ plan: null });
  await pressButton('Next');
  await pressByRole('radio', /10 minutes/);
  await pressButton('Next');
  await pressButton('Not now');

  expect(await screen.findByText('20 questions')).toBeOnTheScreen();
  expect(screen.getByLabelText('0-day streak')).toBeOnTheScreen();
});

describe('acceptance 3: a wrong answer for France', () => {
  let app;
  beforeEach(async () => {
    app = await renderApp({ progress: { items: [createItem('FRA')] } });
    await pressButton(/Capitals/);
    await pressButton('Start 10 questions');
    await advanceToCountry('FRA');
    await answerWrongly();
  });

  test('shows the correct answer', () => {
    expect(screen.getByText("It's Paris")).toBeOnTheScreen();
  });

  test('brings France back later in the session', async () => {
    await pressButton('Continue');
    await advanceToCountry('FRA');
    expect(screen.getByRole('button', { name: 'Paris' })).toBeEnabled();
  });

  test('sets lapses to 1', async () => {
    const { items } = await app.readRecord(progressRecord);
    expect(items['FRA:countryToCapital'].lapses).toBe(1);
  });
});

test('acceptance 4: a first correct answer sets dueAt 1 day ahead', async () => {
  const { readRecord } = await renderApp();
  await pressButton('Start');
  await answerCorrectly();

  const { items } = await readRecord(progressRecord);
  expect(Object.values(items)).toMatchObject([{ dueAt: addDays(NOW, 1).toISOString() }]);
});

test('acceptance 5: a wrong answer in timed mode costs 3 s extra', async () => {
  const { services } = await renderApp({ isPro: true });
  await pressButton(/Timed/);
  await pressButton('Start the clock');
  services.clock.advance({ seconds: 2 });
  await answerWrongly();

  expect(screen.getByRole('progressbar', { name: '55 seconds left' })).toBeOnTheScreen();
  expect(screen.getByText('−3 s')).toBeOnTheScreen();
});

test('acceptance 6: the daily card shows the stored score instead of a new quiz', async () => {
  const { relaunchApp } = await renderApp();
  await pressButton(/Daily quiz/);
  await answerQuestions([false]);
  await finishSession();
  await relaunchApp();
  await pressButton(/Daily quiz/);

  expect(screen.getByText('9 of 10')).toBeOnTheScreen();
  expect(screen.queryByTestId('prompt')).toBeNull();
});

test("acceptance 7: a completed session extends yesterday's streak of 4 to 5", async () => {
  const streak = { currentStreak: 4, bestStreak: 4, lastActiveDate: '2027-01-07' };
  await renderApp({ plan: { dailyMinutes: 5 }, progress: { streak } });
  await pressButton('Start');
  await finishSession();
  await pressButton('Home');

  expect(screen.getByLabelText('5-day streak')).toBeOnTheScreen();
});

test('acceptance 8: Weak spots is disabled with a hint before any answer', async () => {
  await renderApp();
  await pressButton(/Capitals/);

  const option = screen.getByRole('radio', { name: /Weak spots/ });
  expect(option).toBeDisabled();
  expect(option).toHaveTextContent(/Answer some questions first/);
});
