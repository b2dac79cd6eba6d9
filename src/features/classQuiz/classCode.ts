import { regions } from '@/src/data/countries';
import { getScopeKey } from '@/src/features/quiz/scope';
import { CONTINENTS } from '@/src/types/country';
import {
  CAPITAL_DIRECTIONS,
  QUESTION_COUNTS,
  type AreaScope,
  type ClassQuiz,
  type PracticeOptions,
} from '@/src/types/quiz';

import { findLinkedCode } from './classLink';

// A code is 8 digits in Crockford's base 32: 1 variant, 1 area, 3 seed and 3 check digits.
// Shared codes index into VARIANTS and AREAS, so entries may only be appended.
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const BASE = ALPHABET.length;
const CODE_LENGTH = 8;
const CHECK_RANGE = BASE ** 3;
/** A prime modulus detects every single wrong digit and every swap of two digits. */
const CHECK_MODULUS = 32_749;

export const SEED_RANGE = BASE ** 3;

const VARIANTS = QUESTION_COUNTS.flatMap((questionCount): PracticeOptions[] => [
  ...CAPITAL_DIRECTIONS.map((direction): PracticeOptions => ({
    mode: 'capital',
    direction,
    questionCount,
  })),
  { mode: 'flag', direction: 'both', questionCount },
  { mode: 'map', direction: 'both', questionCount },
]);

const AREAS: AreaScope[] = [
  { type: 'world' },
  ...CONTINENTS.map((name): AreaScope => ({ type: 'continent', name })),
  ...regions
    .map((region) => region.name)
    .sort()
    .map((name): AreaScope => ({ type: 'region', name })),
];

type ParsedClassCode =
  | { quiz: ClassQuiz; error: null }
  | { quiz: null; error: 'incomplete' | 'mistyped' | 'newerVersion' };

/** Returns a code such as `3F7K-A9QX`. */
export function formatClassCode(quiz: ClassQuiz): string {
  const variantIndex = VARIANTS.findIndex(
    ({ mode, direction, questionCount }) =>
      mode === quiz.mode &&
      questionCount === quiz.questionCount &&
      (mode !== 'capital' || direction === quiz.direction),
  );
  const areaIndex = AREAS.findIndex((area) => getScopeKey(area) === getScopeKey(quiz.scope));
  const payload = (variantIndex * BASE + areaIndex) * SEED_RANGE + quiz.seed;
  const digits = [...appendCheckDigits(payload).toString(BASE).padStart(CODE_LENGTH, '0')];
  const code = digits.map((digit) => ALPHABET[parseInt(digit, BASE)]).join('');
  return `${code.slice(0, CODE_LENGTH / 2)}-${code.slice(CODE_LENGTH / 2)}`;
}

/** Reads a code as people type it, or from a pasted link or invitation. */
export function parseClassCode(text: string): ParsedClassCode {
  const digits = [...normalizeCode(findLinkedCode(text) ?? text)].map((character) =>
    ALPHABET.indexOf(character),
  );
  if (digits.length < CODE_LENGTH) return { quiz: null, error: 'incomplete' };

  const value = digits.reduce((sum, digit) => sum * BASE + digit, 0);
  const payload = Math.floor(value / CHECK_RANGE);
  if (digits.length > CODE_LENGTH || digits.includes(-1) || appendCheckDigits(payload) !== value) {
    return { quiz: null, error: 'mistyped' };
  }

  const variant = VARIANTS.at(digits[0]);
  const scope = AREAS.at(digits[1]);
  if (!variant || !scope) return { quiz: null, error: 'newerVersion' };
  return { quiz: { ...variant, scope, seed: payload % SEED_RANGE }, error: null };
}

/** The result is congruent to -1 modulo `CHECK_MODULUS`. */
function appendCheckDigits(payload: number): number {
  const shifted = payload * CHECK_RANGE;
  return shifted + CHECK_MODULUS - 1 - (shifted % CHECK_MODULUS);
}

function normalizeCode(text: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}
