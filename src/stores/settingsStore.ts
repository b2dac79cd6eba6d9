import { createStore, type StoreApi } from 'zustand/vanilla';

import { settingsRecord } from '@/src/storage/records';
import type { RecordStorage } from '@/src/storage/recordStorage';
import type { Settings } from '@/src/types/settings';

export interface SettingsState {
  settings: Settings;
  updateSettings: (changes: Partial<Settings>) => void;
}

export function createSettingsStore(storage: RecordStorage): StoreApi<SettingsState> {
  return createStore<SettingsState>((set, get) => ({
    settings: settingsRecord.defaultValue,
    updateSettings: (changes) => {
      const settings = { ...get().settings, ...changes };
      storage.write(settingsRecord, settings);
      set({ settings });
    },
  }));
}
