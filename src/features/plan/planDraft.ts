import { getCountry } from '@/src/data/countries';
import { getAreaCountryIds } from '@/src/features/quiz/areas';
import type { Continent } from '@/src/types/country';
import type { DailyMinutes, Goal, PlanOptions } from '@/src/types/plan';

/** The plan form's state. It keeps each goal's choices, so switching goals loses nothing. */
export interface PlanDraft {
  goal: Goal;
  continent: Continent | null;
  tripCountryIds: string[];
  departureDate: string | null;
  dailyMinutes: DailyMinutes;
}

export const INITIAL_PLAN_DRAFT: PlanDraft = {
  goal: 'all',
  continent: null,
  tripCountryIds: [],
  departureDate: null,
  dailyMinutes: 10,
};

export function createPlanDraft({
  goal,
  targetCountryIds,
  departureDate,
  dailyMinutes,
}: PlanOptions): PlanDraft {
  return {
    goal,
    continent: goal === 'continent' ? getCountry(targetCountryIds[0]).continent : null,
    tripCountryIds: goal === 'trip' ? targetCountryIds : [],
    departureDate,
    dailyMinutes,
  };
}

export function createPlanOptions(draft: PlanDraft, reminderTime: string | null): PlanOptions {
  return {
    goal: draft.goal,
    targetCountryIds: getTargetCountryIds(draft),
    dailyMinutes: draft.dailyMinutes,
    departureDate: draft.goal === 'trip' ? draft.departureDate : null,
    reminderTime,
  };
}

export function isDraftComplete(draft: PlanDraft): boolean {
  return getTargetCountryIds(draft).length > 0;
}

/** Whether saving `draft` would change `plan`. */
export function hasPlanChanges(draft: PlanDraft, plan: PlanOptions): boolean {
  const serializeDraft = (value: PlanDraft): string =>
    JSON.stringify(createPlanOptions(value, null));
  return serializeDraft(draft) !== serializeDraft(createPlanDraft(plan));
}

function getTargetCountryIds({ goal, continent, tripCountryIds }: PlanDraft): string[] {
  switch (goal) {
    case 'all':
      return getAreaCountryIds({ type: 'world' });
    case 'continent':
      return continent ? getAreaCountryIds({ type: 'continent', name: continent }) : [];
    case 'trip':
      return [...tripCountryIds].sort();
  }
}
