import type { Continent } from './country';
import type { Topic } from './review';

export const PRACTICE_MODES = ['capital', 'flag', 'map'] as const;
export const QUESTION_COUNTS = [10, 20, 30] as const;
export const CAPITAL_DIRECTIONS = ['countryToCapital', 'capitalToCountry', 'both'] as const;

export type QuestionCount = (typeof QUESTION_COUNTS)[number];
export type CapitalDirection = (typeof CAPITAL_DIRECTIONS)[number];
export type PracticeMode = (typeof PRACTICE_MODES)[number];
/** A mode that starts from the Session setup screen. */
export type SetupMode = PracticeMode | 'timed';

/** A scope that is the same for every learner. */
export type AreaScope =
  { type: 'world' } | { type: 'continent'; name: Continent } | { type: 'region'; name: string };

export type Scope = AreaScope | { type: 'plan' } | { type: 'weakSpots' };

export type QuestionFormat = 'choice' | 'typed' | 'mapTap';

export interface Question extends Topic {
  format: QuestionFormat;
  /** Four country ids, `countryId` among them. A screen reader gets them in place of the map. */
  choiceIds: string[];
  /** 0 for a first attempt. */
  retryCount: number;
}

export interface PracticeOptions {
  mode: PracticeMode;
  /** Applies to capital mode. */
  direction: CapitalDirection;
  questionCount: QuestionCount;
}

export interface PracticeRequest extends PracticeOptions {
  scope: Scope;
  /** Applies to capital and flag modes. */
  isTyped: boolean;
}

/** What a class code stands for. */
export interface ClassQuiz extends PracticeOptions {
  scope: AreaScope;
  seed: number;
}

export type SessionRequest =
  | PracticeRequest
  | { mode: 'timed'; scope: Scope }
  | { mode: 'daily' }
  | { mode: 'coaching' }
  | { mode: 'placement' }
  | { mode: 'drill'; topics: Topic[] }
  | { mode: 'misses'; questions: Question[] }
  | { mode: 'class'; quiz: ClassQuiz };

export type LearnerResponse =
  { type: 'country'; countryId: string } | { type: 'text'; text: string } | { type: 'skip' };

/** A graded response. */
export interface Attempt {
  question: Question;
  response: LearnerResponse;
  /** The country that the response names, if it names one. */
  chosenId: string | null;
  correct: boolean;
  /** The accepted name that a typed response misspells. */
  correctSpelling: string | null;
  ms: number;
}
