export const GOALS = ['all', 'continent', 'trip'] as const;
export const DAILY_MINUTES = [5, 10, 15] as const;

export type Goal = (typeof GOALS)[number];
export type DailyMinutes = (typeof DAILY_MINUTES)[number];

/** The part of a plan that the learner chooses. */
export interface PlanOptions {
  goal: Goal;
  targetCountryIds: string[];
  dailyMinutes: DailyMinutes;
  /** Local time as `HH:mm`. */
  reminderTime: string | null;
  /** Local date as `YYYY-MM-DD`; trip plans only. */
  departureDate: string | null;
}

export interface Plan extends PlanOptions {
  id: string;
  createdAt: string;
}
