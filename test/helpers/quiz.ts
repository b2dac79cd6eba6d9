import { fireEventAsync, renderHook, screen } from '@testing-library/react-native';

import { useMapText } from '@/src/hooks/useMapText';

import { pressButton } from './interactions';
import { tapCountry } from './mapGestures';
import { solvePrompt } from './solvePrompt';

const { describePosition } = renderHook(useMapText).result.current;

/** Reads the current question as a screen reader presents it. */
export function readQuestion() {
  return solvePrompt(screen.getByTestId('prompt').props['aria-label'], describePosition);
}

export function getChoiceTexts() {
  return screen.queryAllByTestId('choice').map((choice) => choice.props.accessibilityLabel);
}

export async function answerCorrectly() {
  const { country, answerText } = readQuestion();
  if (getChoiceTexts().length === 0) await tapCountry(country.id);
  else await pressChoice((text) => text === answerText);
}

export async function answerWrongly() {
  const { answerText } = readQuestion();
  if (getChoiceTexts().length === 0) await pressButton("I don't know");
  else await pressChoice((text) => text !== answerText);
}

/** Answers one question for each result, and continues past its feedback. */
export async function answerQuestions(results) {
  for (const correct of results) {
    await (correct ? answerCorrectly() : answerWrongly());
    await fireEventAsync.press(screen.getByLabelText('Continue'));
  }
}

/** Answers every remaining question correctly, up to Results. */
export async function finishSession() {
  while (screen.queryByTestId('prompt')) await answerQuestions([true]);
}

function pressChoice(isMatch) {
  return fireEventAsync.press(screen.getAllByTestId('choice')[getChoiceTexts().findIndex(isMatch)]);
}
