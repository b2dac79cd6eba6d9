import * as v from 'valibot';

import { DAILY_QUESTION_COUNT } from '@/src/features/daily/dailyQuiz';
import { MAX_DAILY_RESULT_COUNT } from '@/src/features/daily/dailyResults';
import { MAX_MIX_UP_COUNT } from '@/src/features/quiz/mixUps';
import {
  MAX_EASE,
  MAX_INTERVAL_DAYS,
  MIN_EASE,
  RECENT_RESULT_COUNT,
} from '@/src/features/review/scheduler';
import { getItemId } from '@/src/features/review/topics';
import { ACHIEVEMENT_IDS, type Progress } from '@/src/types/progress';
import { SKILLS } from '@/src/types/review';
import { SESSION_MODES } from '@/src/types/session';

import {
  countryIdSchema,
  countSchema,
  dateTimeSchema,
  localDateSchema,
  topicEntries,
} from './primitives';
import { sessionSchema } from './sessionSchema';

const reviewItemSchema = v.object({
  id: v.string(),
  ...topicEntries,
  ease: v.pipe(v.number(), v.minValue(MIN_EASE), v.maxValue(MAX_EASE)),
  intervalDays: v.pipe(countSchema, v.maxValue(MAX_INTERVAL_DAYS)),
  intervalStartedAt: dateTimeSchema,
  reps: countSchema,
  lapses: countSchema,
  dueAt: dateTimeSchema,
  lastResult: v.nullable(v.boolean()),
  lastAnsweredAt: v.nullable(dateTimeSchema),
  recentResults: v.pipe(v.array(v.boolean()), v.maxLength(RECENT_RESULT_COUNT)),
  isRequested: v.boolean(),
});

const reviewItemsSchema = v.pipe(
  v.record(v.string(), reviewItemSchema),
  v.check(
    (items) =>
      Object.entries(items).every(([id, item]) => id === item.id && id === getItemId(item)),
    'Expected each key and id to be countryId:skill',
  ),
);

const mixUpSchema = v.pipe(
  v.object({
    ...topicEntries,
    chosenId: countryIdSchema,
    count: countSchema,
    correctStreak: countSchema,
  }),
  v.check(({ countryId, chosenId }) => chosenId !== countryId, 'Expected two different countries'),
);

const scoreSchema = v.pipe(
  v.object({ score: countSchema, total: countSchema }),
  v.check(({ score, total }) => score <= total, 'Expected a score of at most total'),
);

const dailyResultSchema = v.pipe(
  v.object({
    date: localDateSchema,
    score: countSchema,
    total: v.literal(DAILY_QUESTION_COUNT),
    results: v.pipe(v.array(v.boolean()), v.maxLength(DAILY_QUESTION_COUNT)),
  }),
  v.check(
    ({ score, results }) => score === results.filter(Boolean).length,
    'Expected score to count the correct results',
  ),
);

export const progressSchema: v.GenericSchema<unknown, Progress> = v.object({
  items: reviewItemsSchema,
  mixUps: v.pipe(v.array(mixUpSchema), v.maxLength(MAX_MIX_UP_COUNT)),
  unplacedItemIds: v.array(v.string()),
  streak: v.object({
    currentStreak: countSchema,
    bestStreak: countSchema,
    lastActiveDate: v.nullable(localDateSchema),
  }),
  achievements: v.array(v.object({ id: v.picklist(ACHIEVEMENT_IDS), unlockedAt: dateTimeSchema })),
  totals: v.record(v.picklist(SESSION_MODES), scoreSchema),
  reviewScores: v.record(v.picklist(SKILLS), scoreSchema),
  activity: v.record(localDateSchema, countSchema),
  dailyResults: v.pipe(v.array(dailyResultSchema), v.maxLength(MAX_DAILY_RESULT_COUNT)),
  timedBests: v.record(v.string(), countSchema),
  coachingUsage: v.nullable(
    v.object({
      date: localDateSchema,
      coachingUsedToday: countSchema,
      remainingCount: countSchema,
    }),
  ),
  activeSession: v.nullable(sessionSchema),
  unarchivedSessions: v.array(sessionSchema),
  historyChunkIndex: countSchema,
});
