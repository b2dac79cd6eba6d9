import { getCurrentQuestion } from '@/src/features/quiz/quizRun';
import type { Stores } from '@/src/stores/createStores';
import type { SessionRequest } from '@/src/types/quiz';

import type { FakeServices } from './fakes/createFakeServices';

const ACCURACY = 0.86;
const SECONDS_PER_ANSWER = 4;

/** Plays one session to its end through the quiz store. */
export function playSession(
  request: SessionRequest,
  { quiz }: Stores,
  { clock, random }: FakeServices,
): void {
  const { startSession, submitResponse, showNextQuestion } = quiz.getState();
  startSession(request);

  for (let state = quiz.getState(); state.run && !state.summary; state = quiz.getState()) {
    const { countryId, choiceIds } = getCurrentQuestion(state.run);
    const wrongId = choiceIds.find((id) => id !== countryId) ?? countryId;
    clock.advance({ seconds: SECONDS_PER_ANSWER });
    submitResponse({ type: 'country', countryId: random() < ACCURACY ? countryId : wrongId });
    showNextQuestion();
  }
}
