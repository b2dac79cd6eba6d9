import { execFileSync } from 'node:child_process';

import { addDays } from 'date-fns/addDays';

import { formatLocalDate } from '@/src/features/calendar/localDate';
import { isSelfRevealing } from '@/src/features/quiz/questions';

import { createDailyQuestions } from '../dailyQuiz';

const dates = Array.from({ length: 1096 }, (_, index) =>
  formatLocalDate(addDays(new Date(2027, 0, 1), index)),
);
const quizzes = dates.map(createDailyQuestions);

describe('over three years, the daily quiz', () => {
  test('has 10 questions', () => {
    expect(new Set(quizzes.map((quiz) => quiz.length))).toEqual(new Set([10]));
  });

  test('mixes all four skills', () => {
    const skillCounts = quizzes.map((quiz) => new Set(quiz.map(({ skill }) => skill)).size);
    expect(new Set(skillCounts)).toEqual(new Set([4]));
  });

  test('repeats no country within 14 days', () => {
    for (let index = 0; index < quizzes.length; index += 1) {
      const questions = quizzes.slice(index, index + 15).flat();
      expect(new Set(questions.map(({ countryId }) => countryId)).size).toBe(questions.length);
    }
  });

  test('asks no capital that reveals its country', () => {
    expect(quizzes.flat().filter(isSelfRevealing)).toEqual([]);
  });

  test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Australia/Lord_Howe'])(
    'is the same in %s',
    (timeZone) => {
      const script = `
      const { createDailyQuestions } = require('./src/features/daily/dailyQuiz.ts');
      process.stdout.write(JSON.stringify(${JSON.stringify(dates)}.map(createDailyQuestions)));`;
      const output = execFileSync(process.execPath, ['--import', 'tsx', '--eval', script], {
        env: { ...process.env, TZ: timeZone },
        maxBuffer: 2 ** 24,
      });
      expect(JSON.parse(output.toString())).toEqual(quizzes);
    },
    30_000,
  );
});

test('createDailyQuestions returns the same questions in every app version', () => {
  const rows = createDailyQuestions('2027-01-08').map(
    ({ countryId, skill, choiceIds }) => `${countryId} ${skill} ${choiceIds}`,
  );
  expect(rows).toMatchSnapshot();
});

test.each(['2027-02-30', '2027-1-8', ''])('createDailyQuestions rejects the date "%s"', (date) => {
  expect(() => createDailyQuestions(date)).toThrow('date must be a calendar date');
});
