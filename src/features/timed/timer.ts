export const TIME_LIMIT_SECONDS = 60;
export const PENALTY_SECONDS = 3;

/** The countdown of a timed session. Times are epoch milliseconds. */
export interface Timer {
  deadline: number;
  pausedAt: number | null;
}

export function startTimer(now: Date): Timer {
  return { deadline: now.getTime() + TIME_LIMIT_SECONDS * 1000, pausedAt: null };
}

export function getRemainingMs({ deadline, pausedAt }: Timer, now: Date): number {
  return Math.max(deadline - (pausedAt ?? now.getTime()), 0);
}

export function isPaused(timer: Timer | null): boolean {
  return timer !== null && timer.pausedAt !== null;
}

export function pauseTimer(timer: Timer, now: Date): Timer {
  return { ...timer, pausedAt: timer.pausedAt ?? now.getTime() };
}

export function resumeTimer(timer: Timer, now: Date): Timer {
  return { deadline: now.getTime() + getRemainingMs(timer, now), pausedAt: null };
}

export function applyPenalty(timer: Timer): Timer {
  return { ...timer, deadline: timer.deadline - PENALTY_SECONDS * 1000 };
}
