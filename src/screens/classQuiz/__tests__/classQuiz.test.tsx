import { act, screen } from '@testing-library/react-native';

import { formatClassCode } from '@/src/features/classQuiz/classCode';
import { formatClassLink } from '@/src/features/classQuiz/classLink';
import { createItem } from '@/test/helpers/builders';
import { enterText, pressButton, pressByRole } from '@/test/helpers/interactions';
import { answerQuestions, getChoiceTexts, readQuestion } from '@/test/helpers/quiz';
import { renderApp } from '@/test/helpers/renderApp';

const quiz = {
  mode: 'capital',
  direction: 'both',
  questionCount: 10,
  scope: { type: 'region', name: 'Melanesia' },
  seed: 7,
};
const code = formatClassCode(quiz);

async function joinQuiz(text) {
  await pressButton(/Class quiz/);
  await enterText('Quiz code', text);
  await pressButton('Start quiz');
}

async function openCreateScreen() {
  await pressButton(/Class quiz/);
  await pressButton(/Make a quiz/);
}

test("a student who enters a shared code gets the teacher's question", async () => {
  const { services } = await renderApp();
  await openCreateScreen();
  await pressButton('Share code');
  await pressButton('Try it yourself');
  const expected = [readQuestion(), getChoiceTexts()];
  const [, sharedCode] = /Code: (\S+)/.exec(services.textSharing.sharedMessages[0]);
  await screen.unmountAsync();

  await renderApp({ isPro: true, progress: { items: [createItem('TUV')] } });
  await joinQuiz(sharedCode.toLowerCase());
  expect([readQuestion(), getChoiceTexts()]).toEqual(expected);
});

test('a student can share the score', async () => {
  const { services } = await renderApp();
  await joinQuiz(code);
  await answerQuestions([true, false, true, true]);
  await pressButton('Share 3/4');
  expect(services.textSharing.sharedMessages).toEqual([
    `I scored 3/4 on Terrapin class quiz ${code} (Capitals · Melanesia · 4 questions).`,
  ]);
});

test('a mistyped code is refused', async () => {
  await renderApp();
  await joinQuiz(`X${code.slice(1)}`);
  expect(screen.getByRole('alert')).toHaveTextContent(/doesn't look right/);
});

test('a subscriber is told before sharing a mode that needs Pro', async () => {
  await renderApp({ isPro: true });
  await openCreateScreen();
  await pressByRole('radio', 'Flags');
  expect(screen.getByText(/Everyone who takes this quiz needs Terrapin Pro/)).toBeOnTheScreen();
});

test('a link to a flag quiz leads a free learner to the Paywall', async () => {
  const { services } = await renderApp();
  await act(async () =>
    services.links.emitUrl(formatClassLink(formatClassCode({ ...quiz, mode: 'flag' }))),
  );
  await pressButton('Start quiz');
  expect(screen.getByRole('heading', { name: 'Terrapin Pro' })).toBeOnTheScreen();
});

test('a link that arrives before onboarding opens after it', async () => {
  const { services } = await renderApp({ plan: null });
  await act(async () => services.links.emitUrl(formatClassLink(code)));
  for (const name of ['Next', 'Next', 'Not now']) await pressButton(name);
  expect(await screen.findByText('Capitals · Melanesia · 4 questions')).toBeOnTheScreen();
});

describe('a link that arrives during a quiz', () => {
  beforeEach(async () => {
    const { services } = await renderApp();
    await pressButton('Start');
    await answerQuestions([true]);
    await act(async () => services.links.emitUrl(formatClassLink(code)));
  });

  test('opens after the leave confirmation', async () => {
    await pressButton('Leave');
    await pressButton('Start quiz');
    expect(screen.getByLabelText('Question 1 of 4')).toBeOnTheScreen();
  });

  test('is dropped when the learner keeps going', async () => {
    await pressButton('Keep going');
    expect(screen.getByLabelText('Question 2 of 20')).toBeOnTheScreen();
  });
});
