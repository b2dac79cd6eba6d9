import { createStore, type StoreApi } from 'zustand/vanilla';

import { createId } from '@/src/features/random/random';
import type { Services } from '@/src/services/services';
import { planRecord } from '@/src/storage/records';
import type { RecordStorage } from '@/src/storage/recordStorage';
import type { Plan, PlanOptions } from '@/src/types/plan';

export interface PlanState {
  /** `null` until onboarding is finished. */
  plan: Plan | null;
  /** Creates the plan, or updates it. */
  savePlan: (options: PlanOptions) => void;
}

export function createPlanStore(
  { clock, random }: Services,
  storage: RecordStorage,
): StoreApi<PlanState> {
  return createStore<PlanState>((set, get) => ({
    plan: null,
    savePlan: (options) => {
      const now = clock.getNow();
      const previous = get().plan ?? { id: createId(now, random), createdAt: now.toISOString() };
      const plan = { ...previous, ...options };
      storage.write(planRecord, plan);
      set({ plan });
    },
  }));
}
