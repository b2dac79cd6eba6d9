import { screen } from '@testing-library/react-native';

import { getCountry } from '@/src/data/countries';
import { openTab, pressButton } from '@/test/helpers/interactions';
import { createMixUp } from '@/test/helpers/progressBuilders';
import { openProgress } from '@/test/helpers/progressScreen';
import {
  answerQuestions,
  answerWrongly,
  finishSession,
  getChoiceTexts,
  readQuestion,
} from '@/test/helpers/quiz';
import { renderApp } from '@/test/helpers/renderApp';

const PAIR_NAME = /Slovakia vs\. Slovenia/;
const PAIR_TEXTS = ['Slovakia', 'Slovenia', 'Bratislava', 'Ljubljana'];
const mixUps = [
  createMixUp('SVK', 'SVN', { count: 2 }),
  createMixUp('SVN', 'SVK', { skill: 'capitalToCountry' }),
];

async function openMixUp(options: Parameters<typeof openProgress>[0] = {}) {
  await openProgress({ progress: { mixUps }, ...options });
  await pressButton(PAIR_NAME);
}

async function completeDrill() {
  await pressButton('Practice both');
  await finishSession();
  await pressButton('Home');
  await openTab('Progress');
}

test('a wrong choice is listed on Progress as a mix-up', async () => {
  await renderApp();
  await pressButton('Start');
  const { country } = readQuestion();

  await answerWrongly();
  await pressButton('Close');
  await pressButton('Leave');
  await openTab('Progress');

  expect(screen.getByRole('button', { name: /Mixed up once/ })).toHaveTextContent(country.name, {
    exact: false,
  });
});

test('Progress lists both directions of a mix-up as one pair', async () => {
  await openProgress({ progress: { mixUps } });

  expect(screen.getByRole('button', { name: PAIR_NAME })).toHaveTextContent(/Mixed up 3 times/);
});

test('shows both flags', async () => {
  await openMixUp();

  expect(screen.getByRole('img', { name: getCountry('SVK').flagDescription })).toBeVisible();
  expect(screen.getByRole('img', { name: getCountry('SVN').flagDescription })).toBeVisible();
});

test('shows both capitals', async () => {
  await openMixUp();

  expect(screen.getByText('Bratislava')).toBeVisible();
  expect(screen.getByText('Ljubljana')).toBeVisible();
});

test('shows both countries on one map', async () => {
  await openMixUp();

  expect(screen.getByRole('img', { name: /^Slovakia\. .* Slovenia\. / })).toBeVisible();
});

test.each([
  [4, false],
  [8, true],
])('the drill has %i questions when isPro is %s', async (expectedCount, isPro) => {
  await openMixUp({ isPro });

  await pressButton('Practice both');

  expect(screen.getByLabelText(`Question 1 of ${expectedCount}`)).toBeVisible();
});

test('a drill question offers both countries as choices', async () => {
  await openMixUp();

  await pressButton('Practice both');

  expect(getChoiceTexts().filter((text) => PAIR_TEXTS.includes(text))).toHaveLength(2);
});

test('a pair leaves the list after two drills without a miss', async () => {
  await openMixUp();
  await completeDrill();
  await pressButton(PAIR_NAME);

  await completeDrill();

  expect(screen.getByText(/^No mix-ups right now/)).toBeVisible();
});

test('says that the pair is cleared up on return from the drill that resolved it', async () => {
  await openMixUp({ progress: { mixUps: [createMixUp('SVK', 'SVN', { correctStreak: 1 })] } });
  await pressButton('Practice both');
  // A miss queues a retry, so the drill is still running after the resolving answer.
  while (readQuestion().answerText !== 'Bratislava') {
    await pressButton(getChoiceTexts().find((text) => !PAIR_TEXTS.includes(text)));
    await pressButton('Continue');
  }

  await answerQuestions([true]);
  await pressButton('Close');
  await pressButton('Leave');

  expect(screen.getByText('All cleared up. Nice work!')).toBeVisible();
});
