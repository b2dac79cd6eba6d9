import { useMemo } from 'react';

import { getUnlockedSkills } from '@/src/features/entitlement/access';
import type { Learner } from '@/src/types/learner';

import { useIsPro } from './useAccess';
import { useNow } from './useNow';
import { useProgress } from './useProgress';
import { useStoreState } from './useStores';

/** For the screens after onboarding, where a plan exists. */
export function useLearner(): Learner {
  const plan = useStoreState('plan', (state) => state.plan);
  const progress = useProgress();
  const unlockedSkills = getUnlockedSkills(useIsPro());
  const now = useNow();
  return useMemo(() => {
    if (!plan) throw new Error('useLearner requires a saved plan, received null');
    return { plan, progress, unlockedSkills, now };
  }, [plan, progress, unlockedSkills, now]);
}
