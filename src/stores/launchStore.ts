import { createStore, type StoreApi } from 'zustand/vanilla';

import { abandonSession } from '@/src/features/progress/sessionLifecycle';
import type { Services } from '@/src/services/services';
import {
  diagnosticsRecord,
  entitlementRecord,
  pendingImportRecord,
  planRecord,
  progressRecord,
  settingsRecord,
} from '@/src/storage/records';
import { RecordReadError, type RecordStorage } from '@/src/storage/recordStorage';

import type { DiagnosticsState } from './diagnosticsStore';
import type { EntitlementState } from './entitlementStore';
import type { PlanState } from './planStore';
import type { ProgressState } from './progressStore';
import type { SettingsState } from './settingsStore';

export interface LaunchState {
  isReady: boolean;
  /** Why the last launch failed. Nothing is written while it is set. */
  readError: RecordReadError | null;
  /** Reads the stored records. After a failure, call it again to retry. */
  launchApp: () => Promise<void>;
  /** Quarantines the record of `readError`, and launches without it. Rejects if it cannot be moved. */
  launchWithoutRecord: () => Promise<void>;
}

interface Dependencies {
  settings: StoreApi<SettingsState>;
  diagnostics: StoreApi<DiagnosticsState>;
  entitlement: StoreApi<EntitlementState>;
  plan: StoreApi<PlanState>;
  progress: StoreApi<ProgressState>;
}

export function createLaunchStore(
  { clock }: Services,
  storage: RecordStorage,
  stores: Dependencies,
): StoreApi<LaunchState> {
  async function loadRecords(): Promise<void> {
    const [settings, entries, entitlements, plan, storedProgress, pendingImport] =
      await Promise.all([
        storage.read(settingsRecord),
        storage.read(diagnosticsRecord),
        storage.read(entitlementRecord),
        storage.read(planRecord),
        storage.read(progressRecord),
        storage.read(pendingImportRecord),
      ]);
    // A session that is still active, or a pending import, was interrupted by an app kill.
    const progress = abandonSession(storedProgress, clock.getNow());
    if (progress !== storedProgress) storage.write(progressRecord, progress);

    stores.diagnostics.setState({ entries });
    stores.settings.setState({ settings });
    stores.entitlement.setState({ entitlements });
    stores.progress.setState({ progress });
    stores.plan.setState({ plan });
    if (pendingImport) stores.progress.getState().applyReplacement(pendingImport);
  }

  return createStore<LaunchState>((set, get) => ({
    isReady: false,
    readError: null,
    launchApp: async () => {
      try {
        await loadRecords();
        set({ isReady: true, readError: null });
      } catch (error) {
        if (!(error instanceof RecordReadError)) throw error;
        set({ readError: error });
      }
    },
    launchWithoutRecord: async () => {
      const { readError, launchApp } = get();
      if (!readError) return;
      await storage.quarantine(readError.key, clock.getNow());
      await launchApp();
      stores.diagnostics.getState().logError('readRecord', readError);
    },
  }));
}
