import { getRemainingMs } from '@/src/features/timed/timer';
import { launchStores } from '@/test/helpers/stores';

const TIMED = { mode: 'timed', scope: { type: 'continent', name: 'Asia' } };

let app;
beforeEach(async () => {
  app = await launchStores();
  app.getQuiz().startSession(TIMED);
});

function advanceSeconds(seconds) {
  app.clock.advance({ seconds });
  app.getQuiz().checkDeadline();
}

describe('a timed session', () => {
  test('is still running at 59 s', () => {
    advanceSeconds(59);
    expect(app.getQuiz().summary).toBeNull();
  });

  test('ends at 60 s with the number of correct answers', async () => {
    await app.answerQuestions([true, true]);
    advanceSeconds(60);
    expect(app.getQuiz().summary.score).toBe(2);
  });

  test('ends when a penalty uses up the remaining time', () => {
    advanceSeconds(58);
    app.submitAnswer(false);
    expect(app.getQuiz().summary).toMatchObject({ score: 0, total: 1 });
  });

  test('ignores an answer after the deadline', () => {
    app.clock.advance({ seconds: 61 });
    app.submitAnswer(true);
    expect(app.getQuiz().summary.total).toBe(0);
  });

  test('loses no time while paused', () => {
    advanceSeconds(10);
    app.getQuiz().pauseSession();
    advanceSeconds(600);
    app.getQuiz().resumeSession();
    expect(getRemainingMs(app.getQuiz().run.timer, app.clock.getNow())).toBe(50_000);
  });

  test('resumes with a new question', () => {
    const { countryId } = app.getQuestion();
    app.getQuiz().pauseSession();
    app.getQuiz().resumeSession();
    expect(app.getQuestion().countryId).not.toBe(countryId);
  });

  test('keeps the best score of its scope after a lower one', async () => {
    await app.answerQuestions([true, true]);
    advanceSeconds(60);
    await app.playSession(TIMED, [true]);
    advanceSeconds(60);
    expect(app.getProgress().timedBests).toEqual({ 'continent:Asia': 2 });
  });
});
