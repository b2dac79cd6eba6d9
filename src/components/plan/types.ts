import type { PlanDraft } from '@/src/features/plan/planDraft';

export interface PlanFieldProps {
  draft: PlanDraft;
  onChange: (draft: PlanDraft) => void;
}
