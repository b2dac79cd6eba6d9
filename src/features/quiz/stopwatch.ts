/** Measures the time for which a session has been in view. */
export interface Stopwatch {
  /** The time measured before `startedAt`. */
  accumulatedMs: number;
  /** Epoch milliseconds; `null` while stopped. */
  startedAt: number | null;
}

export function getElapsedMs({ accumulatedMs, startedAt }: Stopwatch, now: Date): number {
  return accumulatedMs + (startedAt === null ? 0 : Math.max(now.getTime() - startedAt, 0));
}

export function startStopwatch(accumulatedMs: number, now: Date): Stopwatch {
  return { accumulatedMs, startedAt: now.getTime() };
}

export function stopStopwatch(stopwatch: Stopwatch, now: Date): Stopwatch {
  return { accumulatedMs: getElapsedMs(stopwatch, now), startedAt: null };
}
