import { add } from 'date-fns/add';

import type { Clock } from '@/src/services/clock';

export interface FakeClock extends Clock {
  setNow: (now: Date) => void;
  advance: (duration: Parameters<typeof add>[1]) => void;
}

/** Creates a clock that moves only when told to. */
export function createFakeClock(start: Date = new Date(2027, 0, 8, 9)): FakeClock {
  let current = start;
  return {
    getNow: () => current,
    setNow: (now) => {
      current = now;
    },
    advance: (duration) => {
      current = add(current, duration);
    },
  };
}
