import fc from 'fast-check';

import { formatPath, isInsideRings, parseRing, splitPath } from '../rings';

const coordinate = fc.integer({ min: -20_000, max: 20_000 });
const ring = fc.array(fc.record({ x: coordinate, y: coordinate }), { minLength: 3 });

test('formatPath writes relative offsets without a space before a minus sign', () => {
  const triangle = [
    { x: 10, y: 20 },
    { x: 13, y: 16 },
    { x: 18, y: 22 },
  ];

  expect(formatPath([triangle])).toBe('M10 20l3-4 5 6z');
});

test('parseRing reads back every ring that formatPath writes', () => {
  fc.assert(
    fc.property(fc.array(ring), (rings) => {
      expect(splitPath(formatPath(rings)).map(parseRing)).toEqual(rings);
    }),
  );
});

test.each([
  ['inside, level with a vertex', { x: 10, y: 10 }, true],
  ['outside, level with two vertices', { x: -5, y: 10 }, false],
  ['outside, level with the top vertex', { x: 0, y: 0 }, false],
])('isInsideRings handles a point %s', (_title, point, expected) => {
  const diamond = parseRing('M10 0l10 10-10 10-10-10z');

  expect(isInsideRings([diamond], point)).toBe(expected);
});
