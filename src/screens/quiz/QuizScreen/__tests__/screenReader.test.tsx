import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createFakeScreenReader } from '@/dev/fakes/createFakeScreenReader';
import { createFakeServices } from '@/dev/fakes/createFakeServices';
import { pressButton, pressByRole } from '@/test/helpers/interactions';
import { answerWrongly, readQuestion } from '@/test/helpers/quiz';
import { renderApp } from '@/test/helpers/renderApp';

beforeEach(() =>
  renderApp({
    services: { ...createFakeServices(), screenReader: createFakeScreenReader(true) },
    plan: { goal: 'trip', targetCountryIds: ['PER', 'TUV'], dailyMinutes: 5 },
    isPro: true,
  }),
);

async function finishByRoles() {
  while (screen.queryByRole('progressbar', { name: /^Question/ })) {
    await pressButton(readQuestion().answerText);
    await pressButton('Continue');
  }
}

it.each([/Capitals/, /Flags/, /Map/])(
  '%s can be finished through roles and labels',
  async (mode) => {
    await pressButton(mode);
    await pressByRole('radio', /My plan/);
    await pressButton('Start 2 questions');
    await finishByRoles();
    expect(screen.getByLabelText('Accuracy: 100%')).toBeOnTheScreen();
  },
);

it.each(['Start', /Daily quiz/, /Skip what you know/])(
  'the session behind %s can be finished through roles and labels',
  async (name) => {
    await pressButton(name);
    await finishByRoles();
    expect(screen.getByLabelText('Accuracy: 100%')).toBeOnTheScreen();
  },
);

it('feedback is announced', async () => {
  await pressButton('Start');
  await answerWrongly();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringContaining("Not quite. It's Lima."),
  );
});
