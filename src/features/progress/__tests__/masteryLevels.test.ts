import { CAPITAL_SKILLS, upsertItems } from '@/src/features/review/topics';
import { createItem } from '@/test/helpers/builders';
import { createMasteredItems } from '@/test/helpers/progressBuilders';

import { countMasteryLevels, getMasteryLevels } from '../masteryLevels';

const items = upsertItems({}, [
  ...createMasteredItems(['BRA', 'FRA'], CAPITAL_SKILLS),
  ...createMasteredItems(['PER'], ['countryToCapital']),
  createItem('CHL'),
]);
const levels = getMasteryLevels(items, CAPITAL_SKILLS);

test('getMasteryLevels gives each country its level', () => {
  expect(levels).toMatchObject({ BRA: 'mastered', PER: 'learning', CHL: 'started', ARG: 'new' });
});

test('countMasteryLevels counts all countries for the world', () => {
  expect(countMasteryLevels(levels, { type: 'world' })).toEqual({
    new: 193,
    started: 1,
    learning: 1,
    mastered: 2,
    total: 197,
  });
});

test('countMasteryLevels leaves out the countries of other continents', () => {
  const counts = countMasteryLevels(levels, { type: 'continent', name: 'South America' });

  expect(counts).toEqual({ new: 9, started: 1, learning: 1, mastered: 1, total: 12 });
});
