import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressAndroidBack } from '@/test/helpers/device';
import { pressButton } from '@/test/helpers/interactions';
import { answerCorrectly, answerQuestions } from '@/test/helpers/quiz';
import { renderApp } from '@/test/helpers/renderApp';

function closeQuiz() {
  return Platform.OS === 'android' ? pressAndroidBack() : pressButton('Close');
}

describe('in the middle of a session', () => {
  beforeEach(async () => {
    await renderApp();
    await pressButton('Start');
    await answerQuestions([true]);
    await closeQuiz();
  });

  test('canceling the leave confirmation keeps the question', async () => {
    await pressButton('Keep going');
    expect(screen.getByLabelText('Question 2 of 20')).toBeOnTheScreen();
  });

  test('confirming it returns to Home with the answer kept', async () => {
    await pressButton('Leave');
    expect(screen.getByText('19 questions left')).toBeOnTheScreen();
  });
});

test('closing after the last answer shows Results', async () => {
  await renderApp({ plan: { goal: 'trip', targetCountryIds: ['PER'] } });
  await pressButton(/Skip what you know/);
  await answerCorrectly();
  await closeQuiz();
  expect(screen.getByLabelText('Accuracy: 100%')).toBeOnTheScreen();
});
