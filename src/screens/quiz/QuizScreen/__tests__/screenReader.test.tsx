import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createFakeScreenReader } from '@/dev/fakes/createFakeScreenReader';
import { createFakeServices } from '@/dev/fakes/createFakeServices';
import { pressButton, pressByRole } from '@/test/helpers/interactions';
import { answerQuestions, answerWrongly, readQuestion } from '@/test/helpers/quiz';
import { renderApp } from '@/test/helpers/renderApp';

const screenReader = createFakeScreenReader(true);

beforeEach(() =>
  renderApp({
    services: { ...createFakeServices(), screenReader },
    plan: { goal: 'trip', targetCountryIds: ['PER', 'TUV'], dailyMinutes: 5 },
    isPro: true,
  }),
);

async function getFocusedLabel() {
  await act(() => jest.advanceTimersByTimeAsync(1000));
  return screenReader.getFocusedView()?.props['aria-label'];
}

async function finishByRoles() {
  while (screen.queryByRole('progressbar', { name: /^Question/ })) {
    await pressButton(readQuestion().answerText);
    await pressButton('Continue');
  }
}

test.each([/Capitals/, /Flags/, /Map/])(
  '%s can be finished through roles and labels',
  async (mode) => {
    await pressButton(mode);
    await pressByRole('radio', /My plan/);
    await pressButton('Start 2 questions');
    await finishByRoles();
    expect(screen.getByLabelText('Accuracy: 100%')).toBeOnTheScreen();
  },
);

test.each(['Start', /Daily quiz/, /Skip what you know/])(
  'the session behind %s can be finished through roles and labels',
  async (name) => {
    await pressButton(name);
    await finishByRoles();
    expect(screen.getByLabelText('Accuracy: 100%')).toBeOnTheScreen();
  },
);

test('focus moves to the feedback after an answer', async () => {
  await pressButton('Start');
  await answerWrongly();
  expect(await getFocusedLabel()).toContain("Not quite. It's Lima.");
});

test('focus moves to the prompt of the next question', async () => {
  await pressButton('Start');
  await answerQuestions([true]);
  expect(await getFocusedLabel()).toBe(screen.getByTestId('prompt').props['aria-label']);
});

test('a timed session announces its feedback', async () => {
  await pressButton(/Timed/);
  await pressButton('Start the clock');
  await answerWrongly();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringContaining('Not quite.'),
  );
});
