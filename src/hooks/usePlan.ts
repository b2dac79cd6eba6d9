import type { Plan } from '@/src/types/plan';

import { useStoreState } from './useStores';

/** For the screens after onboarding, where a plan exists. */
export function usePlan(): Plan {
  const plan = useStoreState('plan', (state) => state.plan);
  if (!plan) throw new Error('usePlan requires a saved plan, received null');
  return plan;
}
