import { getModeScores } from '../modeScores';

test('getModeScores lists the four practice modes before any answer', () => {
  expect(getModeScores({}).map(({ mode }) => mode)).toEqual(['capital', 'flag', 'map', 'timed']);
});

test('getModeScores appends another mode once it has answers', () => {
  const scores = getModeScores({ daily: { score: 7, total: 10 } });

  expect(scores.slice(4)).toEqual([{ mode: 'daily', score: 7, total: 10 }]);
});
