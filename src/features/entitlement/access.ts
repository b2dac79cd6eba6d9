import { getCountry } from '@/src/data/countries';
import { getTodayUsage } from '@/src/features/coaching/coachingUsage';
import { CAPITAL_SKILLS } from '@/src/features/review/topics';
import type { Destination } from '@/src/types/destination';
import type { CoachingUsage } from '@/src/types/progress';
import type { SessionRequest } from '@/src/types/quiz';
import { SKILLS, type Skill } from '@/src/types/review';
import type { SessionMode } from '@/src/types/session';

const PRO_MODES: SessionMode[] = ['flag', 'map', 'timed'];
const FREE_COACHING_SESSIONS_PER_DAY = 1;

export interface AccessState {
  isPro: boolean;
  coachingUsage: CoachingUsage | null;
  now: Date;
}

/** Decides access for every route into a mode or an atlas entry. */
export function hasAccess(destination: Destination, state: AccessState): boolean {
  if (state.isPro) return true;
  switch (destination.type) {
    case 'atlasEntry':
      return getCountry(destination.countryId).free;
    case 'sessionSetup':
      return !isProMode(destination.mode);
    case 'session':
      return isFreeSession(destination.request, state);
  }
}

export function isProMode(mode: SessionMode): boolean {
  return PRO_MODES.includes(mode);
}

export function getUnlockedSkills(isPro: boolean): readonly Skill[] {
  return isPro ? SKILLS : CAPITAL_SKILLS;
}

function isFreeSession(request: SessionRequest, { coachingUsage, now }: AccessState): boolean {
  if (request.mode === 'coaching') {
    const { coachingUsedToday, remainingCount } = getTodayUsage(coachingUsage, now);
    return coachingUsedToday < FREE_COACHING_SESSIONS_PER_DAY || remainingCount > 0;
  }
  return !isProMode(request.mode === 'class' ? request.quiz.mode : request.mode);
}
