export const SKILLS = ['countryToCapital', 'capitalToCountry', 'flag', 'map'] as const;

export type Skill = (typeof SKILLS)[number];

/** One skill of one country: the unit that a question asks and the scheduler tracks. */
export interface Topic {
  countryId: string;
  skill: Skill;
}

/** The schedule of one topic. Datetimes are ISO 8601 strings in UTC. */
export interface ReviewItem extends Topic {
  id: string;
  ease: number;
  intervalDays: number;
  /** When `intervalDays` was last set. */
  intervalStartedAt: string;
  reps: number;
  lapses: number;
  dueAt: string;
  lastResult: boolean | null;
  lastAnsweredAt: string | null;
  /** The last 5 results, oldest first. */
  recentResults: boolean[];
  /** Set by "Practice this country" until the next answer. */
  isRequested: boolean;
}

/** Review items by `ReviewItem.id`. A topic without an item is unseen. */
export type ReviewItems = Record<string, ReviewItem>;

/** `chosenId` was given as the answer to a question about `countryId`. */
export interface MixUp extends Topic {
  chosenId: string;
  count: number;
  /** Consecutive answers since the last confusion that told the two countries apart. */
  correctStreak: number;
}
