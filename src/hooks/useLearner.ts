import { useMemo } from 'react';

import { getUnlockedSkills } from '@/src/features/entitlement/access';
import type { Learner } from '@/src/types/learner';

import { useIsPro } from './useAccess';
import { useNow } from './useNow';
import { usePlan } from './usePlan';
import { useProgress } from './useProgress';

/** For the screens after onboarding, where a plan exists. */
export function useLearner(): Learner {
  const plan = usePlan();
  const progress = useProgress();
  const unlockedSkills = getUnlockedSkills(useIsPro());
  const now = useNow();
  return useMemo(
    () => ({ plan, progress, unlockedSkills, now }),
    [plan, progress, unlockedSkills, now],
  );
}
