import { getModeScores } from '../modeScores';

test("getModeScores lists the modes of Home's grid before any answer", () => {
  expect(getModeScores({}).map(({ mode }) => mode)).toEqual(['capital', 'flag', 'map', 'timed']);
});

test('getModeScores lists the modes with answers first', () => {
  const scores = getModeScores({ daily: { score: 7, total: 10 }, map: { score: 0, total: 1 } });

  expect(scores.map(({ mode }) => mode)).toEqual(['map', 'daily', 'capital', 'flag', 'timed']);
});
