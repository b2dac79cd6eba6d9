import { upsertItems } from '@/src/features/review/topics';
import { SKILLS } from '@/src/types/review';
import { createItem } from '@/test/helpers/builders';

import { getHardestItems } from '../hardestItems';

test('getHardestItems keeps only the weakest skill of a country', () => {
  const items = upsertItems({}, [
    createItem('PER', { skill: 'flag', recentResults: [true, false] }),
    createItem('PER', { skill: 'map', recentResults: [false, false] }),
  ]);

  expect(getHardestItems(items, SKILLS).map((item) => item.id)).toEqual(['PER:map']);
});

test('getHardestItems keeps the five weakest countries', () => {
  const weakestIds = ['BOL', 'BRA', 'CHL', 'COL', 'ECU'];
  const items = upsertItems({}, [
    createItem('ARG', { recentResults: [true, false] }),
    ...weakestIds.map((id) => createItem(id, { recentResults: [false] })),
  ]);

  expect(getHardestItems(items, SKILLS).map((item) => item.countryId)).toEqual(weakestIds);
});
