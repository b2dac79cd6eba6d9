import type { Progress, Score } from '@/src/types/progress';
import { SESSION_MODES, type SessionMode } from '@/src/types/session';

const ALWAYS_LISTED_MODES: SessionMode[] = ['capital', 'flag', 'map', 'timed'];

interface ModeScore extends Score {
  mode: SessionMode;
}

/** Returns the scores of the modes with answers, then the unplayed ones of Home's mode grid. */
export function getModeScores(totals: Progress['totals']): ModeScore[] {
  const scores = SESSION_MODES.map((mode) => ({ mode, score: 0, total: 0, ...totals[mode] }));
  return [
    ...scores.filter(({ total }) => total > 0),
    ...scores.filter(({ mode, total }) => total === 0 && ALWAYS_LISTED_MODES.includes(mode)),
  ];
}
