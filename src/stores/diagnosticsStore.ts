import { createStore, type StoreApi } from 'zustand/vanilla';

import { appendEntry } from '@/src/features/diagnostics/diagnosticLog';
import type { Services } from '@/src/services/services';
import { diagnosticsRecord } from '@/src/storage/records';
import type { RecordStorage } from '@/src/storage/recordStorage';
import type { DiagnosticEntry } from '@/src/types/diagnostics';

import type { SettingsState } from './settingsStore';

export interface DiagnosticsState {
  /** Oldest first. `null` until the stored log is read, so that nothing overwrites it. */
  entries: DiagnosticEntry[] | null;
  logEvent: (name: string, detail?: string) => void;
  logError: (operation: string, error: unknown) => void;
}

export function createDiagnosticsStore(
  { clock }: Services,
  storage: RecordStorage,
  settings: StoreApi<SettingsState>,
): StoreApi<DiagnosticsState> {
  return createStore<DiagnosticsState>((set, get) => {
    function saveEntries(entries: DiagnosticEntry[]): void {
      storage.write(diagnosticsRecord, entries);
      set({ entries });
    }

    function logEntry(kind: DiagnosticEntry['kind'], name: string, detail: string): void {
      const { entries } = get();
      if (!entries || !settings.getState().settings.diagnosticsEnabled) return;
      saveEntries(
        appendEntry(entries, { loggedAt: clock.getNow().toISOString(), kind, name, detail }),
      );
    }

    settings.subscribe((state) => {
      if (!state.settings.diagnosticsEnabled && get().entries?.length) saveEntries([]);
    });

    return {
      entries: null,
      logEvent: (name, detail = '') => logEntry('event', name, detail),
      logError: (operation, error) => logEntry('error', operation, String(error)),
    };
  });
}
