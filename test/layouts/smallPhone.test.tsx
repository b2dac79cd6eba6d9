import { screen } from '@testing-library/react-native';

import { enterText, openTab, pressButton, pressByRole } from '@/test/helpers/interactions';
import { answerQuestions } from '@/test/helpers/quiz';
import { renderApp } from '@/test/helpers/renderApp';
import { signIn } from '@/test/helpers/signIn';

const LARGE_TEXT_WINDOW = { width: 320, height: 568, fontScale: 2 };

test('a quiz continues past its feedback', async () => {
  await renderApp({ window: LARGE_TEXT_WINDOW });
  await pressButton('Start');

  await answerQuestions([false]);

  expect(screen.getByRole('progressbar', { name: 'Question 2 of 20' })).toBeOnTheScreen();
});

test('the country picker returns its selection', async () => {
  await renderApp({ window: LARGE_TEXT_WINDOW, plan: null });
  await pressByRole('radio', 'My next trip');
  await pressButton('Countries');

  await enterText('Country or capital', 'Japan');
  await pressByRole('checkbox', 'Japan');
  await pressButton('Done (1 country)');

  expect(screen.getByRole('button', { name: 'Countries' })).toHaveTextContent(/Japan/);
});

test('a learner can sign in', async () => {
  await renderApp({ window: LARGE_TEXT_WINDOW });

  await signIn();

  expect(screen.getByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
});

test('a class code can be submitted', async () => {
  await renderApp({ window: LARGE_TEXT_WINDOW });
  await pressButton(/Class quiz/);

  await pressButton('Start quiz');

  expect(screen.getByRole('alert')).toHaveTextContent('A code has 8 letters and digits.');
});

test('a settings row shows its value', async () => {
  const { services } = await renderApp({ window: LARGE_TEXT_WINDOW });

  await openTab('Settings');

  expect(screen.getByText(services.appVersion)).toBeOnTheScreen();
});
