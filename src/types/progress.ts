import type { MixUp, ReviewItems, Skill } from './review';
import type { Session, SessionMode } from './session';

export const ACHIEVEMENT_IDS = [
  'firstSession',
  'weekStreak',
  'monthStreak',
  'continentMastered',
  'allCapitalsMastered',
  'perfectDaily',
] as const;

export type AchievementId = (typeof ACHIEVEMENT_IDS)[number];

export interface Achievement {
  id: AchievementId;
  unlockedAt: string;
}

export interface Streak {
  currentStreak: number;
  bestStreak: number;
  /** Local date as `YYYY-MM-DD`. */
  lastActiveDate: string | null;
}

export interface Score {
  score: number;
  total: number;
}

export interface DailyResult extends Score {
  /** The local date on which the quiz started. */
  date: string;
  /** One result per answered question; fewer than `total` while the quiz is unfinished. */
  results: boolean[];
}

export interface CoachingUsage {
  date: string;
  coachingUsedToday: number;
  /** Questions left in that date's interrupted session. */
  remainingCount: number;
}

/** Everything that the screens show about learning. Every collection is bounded. */
export interface Progress {
  items: ReviewItems;
  mixUps: MixUp[];
  /** Item ids that placement has asked and left new. */
  unplacedItemIds: string[];
  streak: Streak;
  /** Unlocked achievements only. */
  achievements: Achievement[];
  /** First attempts per mode. */
  totals: Partial<Record<SessionMode, Score>>;
  /** Answers to due items with an interval of a day or more, per skill. */
  reviewScores: Partial<Record<Skill, Score>>;
  /** Answer count per local date. */
  activity: Record<string, number>;
  dailyResults: DailyResult[];
  /** Best timed score per scope key. */
  timedBests: Record<string, number>;
  coachingUsage: CoachingUsage | null;
  activeSession: Session | null;
  /** Ended sessions that are not yet in a history chunk. */
  unarchivedSessions: Session[];
  /** The history chunk that takes the next ended session. */
  historyChunkIndex: number;
}
