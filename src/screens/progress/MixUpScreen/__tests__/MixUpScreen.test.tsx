import { screen } from '@testing-library/react-native';

import { getCountry } from '@/src/data/countries';
import { openTab, pressButton } from '@/test/helpers/interactions';
import { createMixUp } from '@/test/helpers/progressBuilders';
import { openProgress } from '@/test/helpers/progressScreen';
import { answerWrongly, finishSession, getChoiceTexts, readQuestion } from '@/test/helpers/quiz';
import { renderApp } from '@/test/helpers/renderApp';

const PAIR_NAME = /Slovakia vs\. Slovenia/;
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

  const pairTexts = ['Slovakia', 'Slovenia', 'Bratislava', 'Ljubljana'];
  expect(getChoiceTexts().filter((text) => pairTexts.includes(text))).toHaveLength(2);
});

test('a pair leaves the list after two drills without a miss', async () => {
  await openMixUp();
  await completeDrill();
  await pressButton(PAIR_NAME);

  await completeDrill();

  expect(screen.getByText(/^No mix-ups right now/)).toBeVisible();
});
