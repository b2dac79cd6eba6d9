import type { Topic } from './review';

export const SESSION_MODES = [
  'capital',
  'flag',
  'map',
  'timed',
  'daily',
  'coaching',
  'drill',
  'class',
  'placement',
  'misses',
] as const;
export const SESSION_STATES = ['active', 'completed', 'abandoned'] as const;

export type SessionMode = (typeof SESSION_MODES)[number];
type SessionState = (typeof SESSION_STATES)[number];

export interface Answer extends Topic {
  sessionId: string;
  /** The chosen country id, the typed text, or an empty string for "I don't know". */
  chosen: string;
  correct: boolean;
  ms: number;
  isRetry: boolean;
}

export interface Session {
  id: string;
  mode: SessionMode;
  /** A key from `getScopeKey`, or the local date of a daily quiz. */
  scope: string;
  /** Retries excluded. A timed session has none planned, so it holds 0. */
  questionCount: number;
  startedAt: string;
  endedAt: string | null;
  state: SessionState;
  answers: Answer[];
}
