import fc from 'fast-check';

import { regions } from '@/src/data/countries';
import { CONTINENTS } from '@/src/types/country';
import { CAPITAL_DIRECTIONS, QUESTION_COUNTS } from '@/src/types/quiz';

import { formatClassCode, parseClassCode, SEED_RANGE } from '../classCode';
import { formatClassLink } from '../classLink';
import { createClassQuestions } from '../classQuestions';

const areas = [
  { type: 'world' },
  ...CONTINENTS.map((name) => ({ type: 'continent', name })),
  ...regions.map(({ name }) => ({ type: 'region', name })),
];

const quizzes = fc
  .record({
    mode: fc.constantFrom('capital', 'flag', 'map'),
    direction: fc.constantFrom(...CAPITAL_DIRECTIONS),
    questionCount: fc.constantFrom(...QUESTION_COUNTS),
    scope: fc.constantFrom(...areas),
    seed: fc.nat(SEED_RANGE - 1),
  })
  .map((quiz) => (quiz.mode === 'capital' ? quiz : { ...quiz, direction: 'both' }));

const digitLists = quizzes.map((quiz) => [...formatClassCode(quiz).replace('-', '')]);

test('a class code has at most 10 characters', () => {
  fc.assert(
    fc.property(quizzes, (quiz) => {
      expect(formatClassCode(quiz).length).toBeLessThanOrEqual(10);
    }),
  );
});

test.each([
  ['as shown', (code) => code],
  ['in lower case', (code) => code.toLowerCase()],
  ['with spaces', (code) => ` ${[...code.replace('-', '')].join('\u00a0')}\n`],
  ['with O for 0 and l for 1', (code) => code.replaceAll('0', 'O').replaceAll('1', 'l')],
  ['with an en dash', (code) => code.replace('-', '–')],
  ['inside an invitation', (code) => `Join my quiz: ${formatClassLink(code)}.`],
])('a class code round-trips %s', (_title, transform) => {
  fc.assert(
    fc.property(quizzes, (quiz) => {
      expect(parseClassCode(transform(formatClassCode(quiz))).quiz).toEqual(quiz);
    }),
  );
});

describe('parseClassCode', () => {
  test('refuses any single wrong digit', () => {
    fc.assert(
      fc.property(
        digitLists,
        fc.nat(7),
        fc.constantFrom(...'0123456789ABCDEFGHJKMNPQRSTUVWXYZ'),
        (digits, index, digit) => {
          fc.pre(digits[index] !== digit);
          expect(parseClassCode(digits.with(index, digit).join('')).error).toBe('mistyped');
        },
      ),
      { numRuns: 2000 },
    );
  });

  test('refuses any swap of two digits', () => {
    fc.assert(
      fc.property(digitLists, fc.nat(7), fc.nat(7), (digits, first, second) => {
        fc.pre(digits[first] !== digits[second]);
        const swapped = digits.with(first, digits[second]).with(second, digits[first]);
        expect(parseClassCode(swapped.join('')).error).toBe('mistyped');
      }),
      { numRuns: 2000 },
    );
  });

  test.each([
    ['', 'incomplete'],
    ['ABCD-EFG', 'incomplete'],
    ['0000-0000', 'mistyped'],
    ['M002DWSG', 'newerVersion'],
  ])('reports "%s" as %s', (text, error) => {
    expect(parseClassCode(text)).toEqual({ quiz: null, error });
  });
});

test('a code stands for the same area and questions in every app version', () => {
  const rows = areas.map((scope) => {
    const quiz = { mode: 'capital', direction: 'both', questionCount: 20, scope, seed: 1234 };
    const [{ countryId, skill, choiceIds }] = createClassQuestions(quiz);
    return `${formatClassCode(quiz)} ${scope.name ?? scope.type}: ${countryId} ${skill} ${choiceIds}`;
  });
  expect(rows.sort()).toMatchSnapshot();
});
