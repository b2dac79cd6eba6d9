import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock } from '@/src/services/clock';

export interface DevClock extends Clock {
  state: StoreApi<{ offsetMs: number }>;
  setNow: (now: Date) => void;
}

/** Creates a running clock that is `offsetMs` ahead of the system clock. */
export function createDevClock(): DevClock {
  const state = createStore(() => ({ offsetMs: 0 }));
  return {
    state,
    getNow: () => new Date(Date.now() + state.getState().offsetMs),
    setNow: (now) => state.setState({ offsetMs: now.getTime() - Date.now() }),
  };
}
