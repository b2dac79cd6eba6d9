import { keepSessionResumable } from '@/src/features/coaching/coachingUsage';
import { applyPlacement } from '@/src/features/coaching/placement';
import { updateStreak } from '@/src/features/streak/streak';
import type { Progress } from '@/src/types/progress';
import type { Session } from '@/src/types/session';

import { getSessionScore } from './scores';

/** Completes the active session, which continues the streak and may set a timed best. */
export function completeSession(progress: Progress, now: Date): Progress {
  const { activeSession, streak, timedBests } = progress;
  if (!activeSession) return progress;
  return {
    ...endSession(progress, { ...activeSession, state: 'completed' }, now),
    streak: updateStreak(streak, now),
    timedBests:
      activeSession.mode === 'timed' ? updateBests(timedBests, activeSession) : timedBests,
  };
}

/** Abandons the active session, if any. Its answers have already counted. */
export function abandonSession(progress: Progress, now: Date): Progress {
  const { activeSession, coachingUsage } = progress;
  if (!activeSession) return progress;
  return {
    ...endSession(progress, { ...activeSession, state: 'abandoned' }, now),
    coachingUsage: keepSessionResumable(coachingUsage, activeSession),
  };
}

function endSession(progress: Progress, session: Session, now: Date): Progress {
  const ended: Progress = {
    ...progress,
    activeSession: null,
    unarchivedSessions: [
      ...progress.unarchivedSessions,
      { ...session, endedAt: now.toISOString() },
    ],
  };
  return session.mode === 'placement' ? applyPlacement(ended, session.answers, now) : ended;
}

function updateBests(bests: Progress['timedBests'], session: Session): Progress['timedBests'] {
  const { score } = getSessionScore(session);
  return { ...bests, [session.scope]: Math.max(score, bests[session.scope] ?? 0) };
}
