import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressAndroidBack } from '@/test/helpers/device';
import { pressButton } from '@/test/helpers/interactions';
import { answerQuestions } from '@/test/helpers/quiz';
import { renderApp } from '@/test/helpers/renderApp';

beforeEach(async () => {
  await renderApp();
  await pressButton('Start');
  await answerQuestions([true]);
  await (Platform.OS === 'android' ? pressAndroidBack() : pressButton('Close'));
});

it('canceling the leave confirmation keeps the question', async () => {
  await pressButton('Keep going');
  expect(screen.getByLabelText('Question 2 of 20')).toBeOnTheScreen();
});

it('confirming it returns to Home with the answer kept', async () => {
  await pressButton('Leave');
  expect(screen.getByText('19 questions left')).toBeOnTheScreen();
});
