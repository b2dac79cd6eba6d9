import { SKILLS } from '@/src/types/review';
import { createItem, createProgress, NOW } from '@/test/helpers/builders';

import { getMasteryLevel } from '../mastery';
import { createReviewItem } from '../scheduler';
import { CAPITAL_SKILLS } from '../topics';

const masteredCapitals = CAPITAL_SKILLS.map((skill) =>
  createItem('FRA', { skill, intervalDays: 7 }),
);

test.each([
  ['new', 'an unanswered item', [createReviewItem('FRA', 'flag', NOW)], SKILLS],
  ['started', 'an interval of 6 days', [createItem('FRA', { intervalDays: 6 })], SKILLS],
  ['learning', 'some unlocked skills mastered', masteredCapitals, SKILLS],
  ['mastered', 'all unlocked skills mastered', masteredCapitals, CAPITAL_SKILLS],
])('getMasteryLevel returns %s for %s', (expectedLevel, _, items, skills) => {
  expect(getMasteryLevel(createProgress({ items }).items, 'FRA', skills)).toBe(expectedLevel);
});
