import { getAreaCountryIds } from '@/src/features/quiz/areas';
import { CAPITAL_SKILLS } from '@/src/features/review/topics';
import { createProgress, NOW } from '@/test/helpers/builders';
import { createMasteredItems } from '@/test/helpers/progressBuilders';

import { unlockAchievements } from '../achievements';

const OCEANIA_IDS = getAreaCountryIds({ type: 'continent', name: 'Oceania' });
const WORLD_IDS = getAreaCountryIds({ type: 'world' });

const createStreak = (days) => ({
  currentStreak: days,
  bestStreak: days,
  lastActiveDate: '2027-01-08',
});

describe('unlockAchievements', () => {
  test.each([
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
      { items: createMasteredItems(OCEANIA_IDS, CAPITAL_SKILLS) },
      ['continentMastered'],
    ],
    [
      'a continent with one item left',
      { items: createMasteredItems(OCEANIA_IDS, CAPITAL_SKILLS).slice(1) },
      [],
    ],
    [
      'all capitals',
      { items: createMasteredItems(WORLD_IDS, ['countryToCapital']) },
      ['allCapitalsMastered'],
    ],
    ['a daily score of 9', { dailyResults: [{ score: 9 }] }, []],
    ['a daily score of 10', { dailyResults: [{ score: 10 }] }, ['perfectDaily']],
  ])('unlocks the expected ids for %s', (_title, overrides, expectedIds) => {
    const { achievements } = unlockAchievements(createProgress(overrides), CAPITAL_SKILLS, NOW);
    expect(achievements.map(({ id }) => id)).toEqual(expectedIds);
  });

  test('keeps an achievement whose condition no longer holds', () => {
    const achievements = [{ id: 'continentMastered', unlockedAt: '2026-01-01T00:00:00.000Z' }];
    expect(
      unlockAchievements(createProgress({ achievements }), CAPITAL_SKILLS, NOW).achievements,
    ).toEqual(achievements);
  });
});
