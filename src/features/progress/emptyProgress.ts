import type { Progress } from '@/src/types/progress';

export const EMPTY_PROGRESS: Progress = {
  items: {},
  mixUps: [],
  unplacedItemIds: [],
  streak: { currentStreak: 0, bestStreak: 0, lastActiveDate: null },
  achievements: [],
  totals: {},
  reviewScores: {},
  activity: {},
  dailyResults: [],
  timedBests: {},
  coachingUsage: null,
  activeSession: null,
  unarchivedSessions: [],
  historyChunkIndex: 0,
};
