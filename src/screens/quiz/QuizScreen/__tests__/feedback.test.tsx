import { screen } from '@testing-library/react-native';

import { pressButton, pressByRole, enterText } from '@/test/helpers/interactions';
import { createMixUp } from '@/test/helpers/progressBuilders';
import { answerQuestions, answerWrongly, readQuestion } from '@/test/helpers/quiz';
import { renderApp } from '@/test/helpers/renderApp';

async function startCapitalQuestion(countryId, { isTyped = false, ...options } = {}) {
  const app = await renderApp({
    plan: { goal: 'trip', targetCountryIds: [countryId] },
    ...options,
  });
  await pressButton(/Capitals/);
  await pressByRole('radio', /My plan/);
  if (isTyped) await pressByRole('switch', /Type the answers/);
  await pressButton('Start 1 question');
  return app;
}

test('a wrong answer explains both sides', async () => {
  const mixUps = [createMixUp('AUS', 'NZL')];
  await startCapitalQuestion('AUS', { progress: { mixUps } });
  await pressButton('Wellington');
  expect(screen.getByText("It's Canberra")).toBeOnTheScreen();
  expect(screen.getByText(/^Wellington is the capital of New Zealand\./)).toBeOnTheScreen();
});

test('feedback includes the capital note', async () => {
  await startCapitalQuestion('NLD');
  await pressButton('Amsterdam');
  expect(
    screen.getByText(/^Amsterdam is the capital of the Netherlands\..*The Hague/),
  ).toBeOnTheScreen();
});

test('an announced answer that ends with a period gets no second one', async () => {
  await startCapitalQuestion('USA');
  await answerWrongly();
  expect(screen.getByLabelText("It's Washington, D.C. ", { exact: false })).toBeOnTheScreen();
});

test('a skipped map question says where the country is', async () => {
  await renderApp({ plan: { goal: 'trip', targetCountryIds: ['CUB'] }, isPro: true });
  await pressButton(/Map/);
  await pressByRole('radio', /My plan/);
  await pressButton('Start 1 question');
  await pressButton("I don't know");
  expect(screen.getByText(/^It's in the Caribbean\./)).toBeOnTheScreen();
});

test('a missed new item in coaching gets a teaching card', async () => {
  await renderApp();
  await pressButton('Start');
  const { country } = readQuestion();
  await answerWrongly();
  expect(screen.getByText(`Capital: ${country.capital}`)).toBeOnTheScreen();
});

test.each([
  [true, [false, true]],
  [false, []],
])('with hapticsEnabled %s, answers play %j', async (hapticsEnabled, expected) => {
  const { services } = await startCapitalQuestion('FRA', { settings: { hapticsEnabled } });
  await answerQuestions([false, true]);
  expect(services.haptics.playedFeedback).toEqual(expected);
});

test.each([
  ['a free atlas entry', 'FRA', 'France in the atlas', 'Back', "It's Paris"],
  [
    'the Paywall of a locked entry',
    'DEU',
    'Germany in the atlas, needs Pro',
    'Close',
    "It's Berlin",
  ],
])(
  'going back from %s keeps the feedback',
  async (_title, countryId, linkName, backName, expectedTitle) => {
    await startCapitalQuestion(countryId);
    await answerWrongly();
    await pressButton(linkName);
    expect(screen.queryByText(expectedTitle)).toBeNull();
    await pressButton(backName);
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  },
);

describe('a typed answer', () => {
  test.each([
    [' kingstown ', 'Nice!'],
    ['Kingsstown', "Yes! It's spelled Kingstown"],
    ['Kingston', /^Kingston is the capital of Jamaica\./],
  ])('"%s" for Kingstown shows %s', async (text, expected) => {
    await startCapitalQuestion('VCT', { isTyped: true });
    await enterText('Type the capital', text);
    await pressButton('Check');
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('cannot be submitted blank', async () => {
    await startCapitalQuestion('VCT', { isTyped: true });
    await enterText('Type the capital', '  ');
    expect(screen.getByRole('button', { name: 'Check' })).toBeDisabled();
  });

  test('counts as wrong when skipped', async () => {
    await startCapitalQuestion('VCT', { isTyped: true });
    await pressButton("I don't know");
    expect(screen.getByText("It's Kingstown")).toBeOnTheScreen();
  });
});
