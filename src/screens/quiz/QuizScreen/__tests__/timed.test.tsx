import { act, screen } from '@testing-library/react-native';

import { setAppState } from '@/test/helpers/device';
import { pressButton } from '@/test/helpers/interactions';
import { answerCorrectly, getChoiceTexts, readQuestion } from '@/test/helpers/quiz';
import { renderApp } from '@/test/helpers/renderApp';

let app;

async function advanceSeconds(seconds) {
  app.services.clock.advance({ seconds });
  // The first wait lets the countdown tick; the second lets the screen act on it.
  await act(() => jest.advanceTimersByTimeAsync(100));
  await act(() => jest.advanceTimersByTimeAsync(400));
}

beforeEach(async () => {
  app = await renderApp({ isPro: true, progress: { timedBests: { world: 12 } } });
  await pressButton(/Timed/);
  await pressButton('Start the clock');
});

test('shows the next question by itself while the last feedback stays', async () => {
  const { country } = readQuestion();
  await answerCorrectly();
  await advanceSeconds(1);
  expect(readQuestion().country).not.toBe(country);
  expect(screen.getByRole('button', { name: `${country.name} in the atlas` })).toBeOnTheScreen();
});

describe.each([
  ['in the background', () => setAppState('background'), () => setAppState('active')],
  ['during the leave confirmation', () => pressButton('Close'), () => pressButton('Keep going')],
  ['in the atlas', () => pressButton(/in the atlas/), () => pressButton('Back')],
])('%s', (_title, coverQuiz, uncoverQuiz) => {
  beforeEach(async () => {
    await answerCorrectly();
    await advanceSeconds(10);
    await coverQuiz();
  });

  test('the question is hidden', () => {
    expect(getChoiceTexts()).toEqual([]);
  });

  test('the timer is paused', async () => {
    await advanceSeconds(120);
    await uncoverQuiz();
    expect(screen.getByLabelText('50 seconds left')).toBeOnTheScreen();
  });
});

test('ends at 0 s with the score and the personal best', async () => {
  await answerCorrectly();
  await advanceSeconds(60);
  expect(screen.getByText('1 right')).toBeOnTheScreen();
  expect(screen.getByText('Personal best: 12')).toBeOnTheScreen();
});
