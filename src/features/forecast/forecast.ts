import { countDaysSince } from '@/src/features/calendar/localDate';
import { countMasteredCountries } from '@/src/features/review/mastery';
import type { Learner } from '@/src/types/learner';
import { DAILY_MINUTES, type DailyMinutes } from '@/src/types/plan';

import { projectDaysToMastery } from './projection';
import { getWorkload } from './workload';

export const MAX_FORECAST_YEARS = 3;
const MAX_FORECAST_DAYS = MAX_FORECAST_YEARS * 365;

interface TripPace {
  verdict: 'ready' | 'onTrack' | 'needsMoreMinutes' | 'tooSoon';
  /** The smallest sufficient option for `needsMoreMinutes`; otherwise the plan's own. */
  dailyMinutes: DailyMinutes;
}

type Forecast =
  | { type: 'estimate'; daysToMastery: number }
  | { type: 'outOfRange' }
  | { type: 'mastered' }
  | ({ type: 'countdown'; daysLeft: number } & TripPace)
  | { type: 'departureDay' };

/** A trip whose departure date has passed is forecast like a plan without one. */
export function getForecast(learner: Learner): Forecast {
  const { plan, now } = learner;
  if (plan.departureDate !== null) {
    const daysLeft = -countDaysSince(plan.departureDate, now);
    if (daysLeft === 0) return { type: 'departureDay' };
    if (daysLeft > 0) return { type: 'countdown', daysLeft, ...getTripPace(learner, daysLeft) };
  }
  if (isPlanMastered(learner)) return { type: 'mastered' };
  const workload = getWorkload(learner, plan.dailyMinutes);
  const daysToMastery = projectDaysToMastery(workload, now, MAX_FORECAST_DAYS);
  return daysToMastery === null ? { type: 'outOfRange' } : { type: 'estimate', daysToMastery };
}

function getTripPace(learner: Learner, daysLeft: number): TripPace {
  const { dailyMinutes } = learner.plan;
  if (isPlanMastered(learner)) return { verdict: 'ready', dailyMinutes };

  // The departure date itself has no session.
  const maxDayIndex = Math.min(daysLeft - 1, MAX_FORECAST_DAYS);
  const isSufficient = (minutes: DailyMinutes): boolean =>
    projectDaysToMastery(getWorkload(learner, minutes), learner.now, maxDayIndex) !== null;
  if (isSufficient(dailyMinutes)) return { verdict: 'onTrack', dailyMinutes };

  const requiredMinutes = DAILY_MINUTES.find(
    (minutes) => minutes > dailyMinutes && isSufficient(minutes),
  );
  return requiredMinutes
    ? { verdict: 'needsMoreMinutes', dailyMinutes: requiredMinutes }
    : { verdict: 'tooSoon', dailyMinutes };
}

function isPlanMastered({ plan, progress, unlockedSkills }: Learner): boolean {
  const countryIds = plan.targetCountryIds;
  return countMasteredCountries(progress.items, countryIds, unlockedSkills) === countryIds.length;
}
