import { getAreaCountryIds } from '@/src/features/quiz/areas';
import { CAPITAL_SKILLS, listTopics } from '@/src/features/review/topics';
import { createItem, createProgress, NOW } from '@/test/helpers/builders';

import { unlockAchievements } from '../achievements';

const OCEANIA = { type: 'continent', name: 'Oceania' };

function createMasteredItems(area, skills) {
  return listTopics(getAreaCountryIds(area), skills).map(({ countryId, skill }) =>
    createItem(countryId, { skill, intervalDays: 8 }),
  );
}

const createStreak = (days) => ({
  currentStreak: days,
  bestStreak: days,
  lastActiveDate: '2027-01-08',
});

describe('unlockAchievements', () => {
  it.each([
    ['no progress', {}, []],
    ['a 6-day streak', { streak: createStreak(6) }, ['firstSession']],
    ['a 7-day streak', { streak: createStreak(7) }, ['firstSession', 'weekStreak']],
    [
      'a 30-day streak',
      { streak: createStreak(30) },
      ['firstSession', 'weekStreak', 'monthStreak'],
    ],
    [
      'a mastered continent',
      { items: createMasteredItems(OCEANIA, CAPITAL_SKILLS) },
      ['continentMastered'],
    ],
    [
      'a continent with one item left',
      { items: createMasteredItems(OCEANIA, CAPITAL_SKILLS).slice(1) },
      [],
    ],
    [
      'all capitals',
      { items: createMasteredItems({ type: 'world' }, ['countryToCapital']) },
      ['allCapitalsMastered'],
    ],
    ['a daily score of 9', { dailyResults: [{ score: 9 }] }, []],
    ['a daily score of 10', { dailyResults: [{ score: 10 }] }, ['perfectDaily']],
  ])('unlocks the expected ids for %s', (_, overrides, expectedIds) => {
    const { achievements } = unlockAchievements(createProgress(overrides), CAPITAL_SKILLS, NOW);
    expect(achievements.map(({ id }) => id)).toEqual(expectedIds);
  });

  it('keeps an achievement whose condition no longer holds', () => {
    const achievements = [{ id: 'continentMastered', unlockedAt: '2026-01-01T00:00:00.000Z' }];
    expect(
      unlockAchievements(createProgress({ achievements }), CAPITAL_SKILLS, NOW).achievements,
    ).toEqual(achievements);
  });
});
