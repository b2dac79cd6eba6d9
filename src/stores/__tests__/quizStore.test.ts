import { createDailyQuestions } from '@/src/features/daily/dailyQuiz';
import { launchStores } from '@/test/helpers/stores';

const COACHING = { mode: 'coaching' };
const DAILY = { mode: 'daily' };
const repeatResult = (correct, count) => Array(count).fill(correct);

let app;
beforeEach(async () => {
  app = await launchStores();
});

describe('answering', () => {
  test('records one answer for two responses to one question', () => {
    app.getQuiz().startSession(COACHING);
    app.submitAnswer(true);
    app.submitAnswer(false);
    expect(app.getProgress().activeSession.answers).toHaveLength(1);
  });

  test('advances once for two calls of showNextQuestion', async () => {
    await app.playSession(COACHING, [true]);
    app.getQuiz().showNextQuestion();
    expect(app.getQuiz().run.questionIndex).toBe(1);
  });

  test('records the response time', () => {
    app.getQuiz().startSession(COACHING);
    app.clock.advance({ seconds: 4 });
    app.submitAnswer(true);
    expect(app.getProgress().activeSession.answers[0].ms).toBe(4000);
  });

  test('leaves a pause out of the time taken', async () => {
    app.getQuiz().startSession(COACHING);
    app.clock.advance({ seconds: 20 });
    app.getQuiz().pauseSession();
    app.clock.advance({ hours: 3 });
    app.getQuiz().resumeSession();
    app.clock.advance({ seconds: 30 });
    await app.answerQuestions(repeatResult(true, 10));
    expect(app.getQuiz().summary.durationMs).toBe(50_000);
  });

  test('does not continue the streak when the session is left', async () => {
    await app.playSession(COACHING, [true]);
    app.getQuiz().leaveSession();
    expect(app.getProgress().streak.currentStreak).toBe(0);
  });
});

describe('a missed question', () => {
  test('returns after 3 others', async () => {
    await app.playSession(COACHING, [false, true, true, true]);
    expect(app.getQuestion().countryId).toBe(app.getQuiz().run.questions[0].countryId);
  });

  test('returns at most twice', async () => {
    await app.playSession(COACHING, [...repeatResult(true, 9), false, false, false]);
    expect(app.getQuiz().summary.session.answers).toHaveLength(12);
  });

  test('counts once in the score', async () => {
    await app.playSession(COACHING, [false, ...repeatResult(true, 10)]);
    expect(app.getQuiz().summary).toMatchObject({ score: 9, total: 10 });
  });

  test('does not change the totals in Review misses', async () => {
    await app.playSession(COACHING, [false, ...repeatResult(true, 10)]);
    await app.playSession({ mode: 'misses', questions: app.getQuiz().summary.missedQuestions }, [
      true,
    ]);
    expect(app.getProgress().totals).toEqual({ coaching: { score: 9, total: 10 } });
  });
});

describe('reviewScores', () => {
  const DRILL = { mode: 'drill', topics: [{ countryId: 'FRA', skill: 'countryToCapital' }] };

  beforeEach(() => app.playSession(DRILL, [false, false, true]));

  test("ignores an item's first answer and its retries", () => {
    expect(app.getProgress().reviewScores).toEqual({});
  });

  test('ignores an answer before the item is due', async () => {
    await app.playSession(DRILL, [true]);
    expect(app.getProgress().reviewScores).toEqual({});
  });

  test('counts a passed review', async () => {
    app.clock.advance({ days: 1 });
    await app.playSession(DRILL, [true]);
    expect(app.getProgress().reviewScores).toEqual({ countryToCapital: { score: 1, total: 1 } });
  });

  test('counts a missed review and its retries as one miss', async () => {
    app.clock.advance({ days: 1 });
    await app.playSession(DRILL, [false, false, true]);
    expect(app.getProgress().reviewScores).toEqual({ countryToCapital: { score: 0, total: 1 } });
  });
});

describe('coaching usage', () => {
  test('is unchanged by a session without answers', () => {
    app.getQuiz().startSession(COACHING);
    app.getQuiz().leaveSession();
    expect(app.getProgress().coachingUsage).toBeNull();
  });

  test('counts an interrupted session and its remainder as one', async () => {
    await app.playSession(COACHING, repeatResult(true, 3));
    app.getQuiz().leaveSession();
    await app.playSession(COACHING, repeatResult(true, 7));
    expect(app.getProgress().coachingUsage).toEqual({
      date: '2027-01-08',
      coachingUsedToday: 1,
      remainingCount: 0,
    });
  });

  test('keeps one question after a kill during the last retries', async () => {
    await app.playSession(COACHING, [...repeatResult(true, 9), false]);
    const relaunched = await launchStores(app.storage.values);
    expect(relaunched.getProgress().coachingUsage.remainingCount).toBe(1);
  });

  test('offers no more remaining questions than an edited plan has', async () => {
    const { plan, savePlan } = app.stores.plan.getState();
    savePlan({ ...plan, dailyMinutes: 15 });
    await app.playSession(COACHING, [true]);
    app.getQuiz().leaveSession();
    savePlan({ ...plan, dailyMinutes: 5 });
    app.getQuiz().startSession(COACHING);
    expect(app.getQuiz().run.questions).toHaveLength(10);
  });

  test("does not count yesterday's remainder as today's session", async () => {
    await app.playSession(COACHING, repeatResult(true, 8));
    app.getQuiz().leaveSession();
    app.getQuiz().startSession(COACHING);
    app.clock.advance({ days: 1 });
    await app.answerQuestions([true, true]);
    expect(app.getProgress().coachingUsage.date).toBe('2027-01-08');
  });

  test('keeps its date when the session continues past midnight', async () => {
    await app.playSession(COACHING, [true]);
    app.clock.advance({ days: 1 });
    await app.answerQuestions([true]);
    expect(app.getProgress().coachingUsage.date).toBe('2027-01-08');
  });
});

describe('the daily quiz', () => {
  test('has no retries', async () => {
    await app.playSession(DAILY, repeatResult(false, 10));
    expect(app.getQuiz().summary).toMatchObject({ score: 0, total: 10 });
  });

  test('continues at the first unanswered question after a relaunch', async () => {
    await app.playSession(DAILY, [true, false]);
    const relaunched = await launchStores(app.storage.values);
    relaunched.getQuiz().startSession(DAILY);
    expect(relaunched.getQuestion()).toEqual(createDailyQuestions('2027-01-08')[2]);
  });

  test('scores both parts of an interrupted quiz', async () => {
    await app.playSession(DAILY, [true, false]);
    app.getQuiz().leaveSession();
    await app.playSession(DAILY, repeatResult(true, 8));
    expect(app.getQuiz().summary).toMatchObject({ score: 9, total: 10 });
  });

  test('stores the result under the date on which it started', async () => {
    await app.playSession(DAILY, [true]);
    app.clock.advance({ days: 1 });
    await app.answerQuestions(repeatResult(true, 9));
    expect(app.getProgress().dailyResults).toMatchObject([{ date: '2027-01-08', score: 10 }]);
  });

  test('does not start twice on one date', async () => {
    await app.playSession(DAILY);
    expect(app.getQuiz().startSession(DAILY)).toBe(false);
  });
});
