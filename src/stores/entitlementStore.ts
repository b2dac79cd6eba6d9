import { createStore, type StoreApi } from 'zustand/vanilla';

import { entitlementRecord } from '@/src/storage/records';
import type { RecordStorage } from '@/src/storage/recordStorage';
import type { CachedEntitlements, Entitlement } from '@/src/types/entitlement';

type EntitlementSource = keyof CachedEntitlements;

export interface EntitlementState {
  entitlements: CachedEntitlements;
  /**
   * Caches and returns the result of `fetchEntitlement`. The cache stays unchanged if that call
   * rejects, or if a later update of `source` has already been cached.
   */
  updateEntitlement: (
    source: EntitlementSource,
    fetchEntitlement: () => Promise<Entitlement>,
  ) => Promise<Entitlement>;
  /** Also discards the results of account updates that are still in flight. */
  clearAccountEntitlement: () => void;
}

export function createEntitlementStore(storage: RecordStorage): StoreApi<EntitlementState> {
  const cachedSequenceNumbers: Record<EntitlementSource, number> = { store: 0, account: 0 };
  let nextSequenceNumber = 1;

  return createStore<EntitlementState>((set, get) => {
    function saveIfNewer(
      source: EntitlementSource,
      entitlement: Entitlement | null,
      sequenceNumber: number,
    ): void {
      if (sequenceNumber < cachedSequenceNumbers[source]) return;
      cachedSequenceNumbers[source] = sequenceNumber;
      const entitlements = { ...get().entitlements, [source]: entitlement };
      storage.write(entitlementRecord, entitlements);
      set({ entitlements });
    }

    return {
      entitlements: entitlementRecord.defaultValue,
      updateEntitlement: async (source, fetchEntitlement) => {
        const sequenceNumber = nextSequenceNumber++;
        const entitlement = await fetchEntitlement();
        saveIfNewer(source, entitlement, sequenceNumber);
        return entitlement;
      },
      clearAccountEntitlement: () => saveIfNewer('account', null, nextSequenceNumber++),
    };
  });
}
