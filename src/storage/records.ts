import * as v from 'valibot';

import { EMPTY_PROGRESS } from '@/src/features/progress/emptyProgress';
import { DIAGNOSTIC_KINDS, type DiagnosticEntry } from '@/src/types/diagnostics';
import type { CachedEntitlements } from '@/src/types/entitlement';
import type { Plan } from '@/src/types/plan';
import type { Progress } from '@/src/types/progress';
import { THEME_PREFERENCES, type Settings } from '@/src/types/settings';

import type { RecordDefinition } from './recordStorage';
import { planSchema } from './schemas/planSchema';
import { dateTimeSchema } from './schemas/primitives';
import { progressSchema } from './schemas/progressSchema';

/** What an import or a reset writes in place of the stored data. A reset has no plan. */
export interface Replacement {
  plan: Plan | null;
  progress: Progress;
}

const entitlementSchema = v.object({
  isPro: v.boolean(),
  productId: v.nullable(v.string()),
  expiresAt: v.nullable(dateTimeSchema),
  lastCheckedAt: dateTimeSchema,
});

export const planRecord: RecordDefinition<Plan | null> = {
  key: 'plan',
  version: 1,
  schema: v.nullable(planSchema),
  defaultValue: null,
};

export const progressRecord: RecordDefinition<Progress> = {
  key: 'progress',
  version: 1,
  schema: progressSchema,
  defaultValue: EMPTY_PROGRESS,
};

export const pendingImportRecord: RecordDefinition<Replacement | null> = {
  key: 'pendingImport',
  version: 1,
  schema: v.object({ plan: v.nullable(planSchema), progress: progressSchema }),
  defaultValue: null,
};

export const settingsRecord: RecordDefinition<Settings> = {
  key: 'settings',
  version: 1,
  schema: v.object({
    theme: v.picklist(THEME_PREFERENCES),
    highContrast: v.boolean(),
    hapticsEnabled: v.boolean(),
    diagnosticsEnabled: v.boolean(),
  }),
  defaultValue: {
    theme: 'system',
    highContrast: false,
    hapticsEnabled: true,
    diagnosticsEnabled: true,
  },
};

export const entitlementRecord: RecordDefinition<CachedEntitlements> = {
  key: 'entitlement',
  version: 1,
  schema: v.object({
    store: v.nullable(entitlementSchema),
    account: v.nullable(entitlementSchema),
  }),
  defaultValue: { store: null, account: null },
};

export const diagnosticsRecord: RecordDefinition<DiagnosticEntry[]> = {
  key: 'diagnostics',
  version: 1,
  schema: v.array(
    v.object({
      loggedAt: dateTimeSchema,
      kind: v.picklist(DIAGNOSTIC_KINDS),
      name: v.string(),
      detail: v.string(),
    }),
  ),
  defaultValue: [],
};
