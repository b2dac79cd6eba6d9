import { createFakeKeyValueStorage } from '@/dev/fakes/createFakeKeyValueStorage';
import { createFakeServices } from '@/dev/fakes/createFakeServices';
import { getCurrentQuestion } from '@/src/features/quiz/quizRun';
import { createStores } from '@/src/stores/createStores';

import { createPlan } from './builders';

export function serializeRecords(records) {
  return Object.entries(records).map(([key, data]) => [key, JSON.stringify({ version: 1, data })]);
}

/** Lets queued writes finish; the fake storage needs only microtasks. */
export function flushWrites() {
  return new Promise(jest.requireActual('node:timers').setImmediate);
}

/** Launches the stores, without React, on a fake storage that holds `values`. */
export async function launchStores(
  values = serializeRecords({ plan: createPlan({ dailyMinutes: 5 }) }),
) {
  const storage = createFakeKeyValueStorage(values);
  const services = { ...createFakeServices(), keyValueStorage: storage };
  const stores = createStores(services);
  await stores.launch.getState().launchApp();
  await flushWrites();

  const getQuiz = () => stores.quiz.getState();
  const getQuestion = () => getCurrentQuestion(getQuiz().run);

  function submitAnswer(correct) {
    const { countryId, choiceIds } = getQuestion();
    const chosenId = choiceIds.find((id) => (id === countryId) === correct);
    getQuiz().submitResponse({ type: 'country', countryId: chosenId });
  }

  async function answerQuestions(results) {
    for (const correct of results) {
      submitAnswer(correct);
      getQuiz().showNextQuestion();
      await flushWrites();
    }
  }

  return {
    stores,
    storage,
    clock: services.clock,
    getProgress: () => stores.progress.getState().progress,
    getHistory: () =>
      [...storage.values]
        .filter(([key]) => key.startsWith('history/'))
        .flatMap(([, text]) => JSON.parse(text).data),
    getQuiz,
    getQuestion,
    submitAnswer,
    answerQuestions,
    playSession: async (request, results = Array(10).fill(true)) => {
      getQuiz().startSession(request);
      await answerQuestions(results);
    },
  };
}
