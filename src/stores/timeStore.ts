import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '@/src/services/services';

export interface TimeState {
  /** The time that screens render with. Actions read the clock instead. */
  now: Date;
  refreshNow: () => void;
}

export function createTimeStore({ clock }: Services): StoreApi<TimeState> {
  return createStore<TimeState>((set) => ({
    now: clock.getNow(),
    refreshNow: () => set({ now: clock.getNow() }),
  }));
}
