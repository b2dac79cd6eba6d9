import { createItem, createProgress } from '@/test/helpers/builders';

import { getWeakItems } from '../weakSpots';

function getWeakIds(items) {
  const weakItems = getWeakItems(createProgress({ items }).items, ['countryToCapital']);
  return weakItems.map((item) => item.countryId);
}

describe('getWeakItems', () => {
  test.each([
    ['includes an item with 2 lapses', { lapses: 2 }, ['FRA']],
    ['includes an item at 50% accuracy', { recentResults: [false, true] }, ['FRA']],
    ['excludes an item at 60% accuracy', { recentResults: [false, false, true, true, true] }, []],
    ['excludes an item without answers', { recentResults: [] }, []],
    ['excludes other skills', { skill: 'flag', lapses: 2 }, []],
  ])('%s', (_title, options, expectedIds) => {
    expect(getWeakIds([createItem('FRA', options)])).toEqual(expectedIds);
  });

  test('sorts weakest first and mastered last', () => {
    const items = [
      createItem('FRA', { lapses: 9, intervalDays: 8, recentResults: [false] }),
      createItem('PER', { recentResults: [false, true] }),
      createItem('JPN', { recentResults: [false] }),
    ];
    expect(getWeakIds(items)).toEqual(['JPN', 'PER', 'FRA']);
  });
});
