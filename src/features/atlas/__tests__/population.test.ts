import { roundPopulation } from '../population';

test.each([
  [85_370, 85_000, 'person'],
  [996_000, 1, 'million'],
  [2_976_770, 3, 'million'],
  [32_600_200, 33, 'million'],
  [1_409_130_000, 1.4, 'billion'],
])('roundPopulation turns %i into %d, in units of a %s', (population, value, unit) => {
  expect(roundPopulation(population)).toEqual({ value, unit });
});
