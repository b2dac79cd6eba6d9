import { act, renderAsync } from '@testing-library/react-native';
import { Profiler } from 'react';

import { createFakeServices } from '@/dev/fakes/createFakeServices';
import { startRun } from '@/src/features/quiz/quizRun';
import { StoresProvider, useStoreState } from '@/src/hooks/useStores';
import { createLearner } from '@/test/helpers/builders';

import { Countdown } from '../Countdown';
import { QuizBody } from '../QuizBody';
import { QuizFooter } from '../QuizFooter';

/** Subscribes to the stores as `QuizScreen` does, so that a tick that changed one would render it. */
function Question({ run }) {
  useStoreState('quiz', (state) => state);
  useStoreState('time', (state) => state);
  return (
    <>
      <QuizBody run={run} showsMap={false} onRespond={() => {}} />
      <QuizFooter run={run} onRespond={() => {}} onContinue={() => {}} />
    </>
  );
}

test('a timer tick renders only the countdown', async () => {
  jest.useFakeTimers();
  const services = createFakeServices();
  const run = startRun(
    { mode: 'timed', scope: { type: 'world' } },
    createLearner(),
    services.random,
  );
  const onRender = jest.fn();
  await renderAsync(
    <StoresProvider services={services}>
      <Profiler id="countdown" onRender={onRender}>
        <Countdown timer={run.timer} showsPenalty={false} />
      </Profiler>
      <Profiler id="question" onRender={onRender}>
        <Question run={run} />
      </Profiler>
    </StoresProvider>,
  );
  onRender.mockClear();

  for (let second = 0; second < 3; second += 1) {
    services.clock.advance({ seconds: 1 });
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }

  expect(onRender.mock.calls.map(([id]) => id)).toEqual(['countdown', 'countdown', 'countdown']);
});
