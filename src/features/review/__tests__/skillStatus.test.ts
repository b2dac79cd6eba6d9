import { createItem, NOW } from '@/test/helpers/builders';

import { createReviewItem, requestReview } from '../scheduler';
import { getSkillStatus } from '../skillStatus';

describe('getSkillStatus', () => {
  test('is new and unscheduled without an item', () => {
    expect(getSkillStatus(undefined, NOW)).toEqual({
      state: 'new',
      progress: 0,
      daysUntilReview: null,
    });
  });

  test('is new and due for a requested item that has no answer', () => {
    const item = requestReview(createReviewItem('PER', 'flag', NOW), NOW);

    expect(getSkillStatus(item, NOW)).toMatchObject({ state: 'new', daysUntilReview: 0 });
  });

  test('is learning below a 7-day interval', () => {
    const item = createItem('PER', { intervalDays: 3, daysAgo: 1 });

    expect(getSkillStatus(item, NOW)).toEqual({
      state: 'learning',
      progress: 3 / 7,
      daysUntilReview: 2,
    });
  });

  test('caps progress at 1 for a mastered item', () => {
    const item = createItem('PER', { intervalDays: 22 });

    expect(getSkillStatus(item, NOW)).toMatchObject({ state: 'mastered', progress: 1 });
  });

  test('counts 0 days for an overdue item', () => {
    expect(getSkillStatus(createItem('PER', { daysAgo: 30 }), NOW).daysUntilReview).toBe(0);
  });
});
