import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CachedEntitlements } from '@/src/features/entitlement/validity';
import { entitlementRecord } from '@/src/storage/records';
import type { RecordStorage } from '@/src/storage/recordStorage';

export interface EntitlementState {
  entitlements: CachedEntitlements;
  saveEntitlements: (changes: Partial<CachedEntitlements>) => void;
}

export function createEntitlementStore(storage: RecordStorage): StoreApi<EntitlementState> {
  return createStore<EntitlementState>((set, get) => ({
    entitlements: entitlementRecord.defaultValue,
    saveEntitlements: (changes) => {
      const entitlements = { ...get().entitlements, ...changes };
      storage.write(entitlementRecord, entitlements);
      set({ entitlements });
    },
  }));
}
