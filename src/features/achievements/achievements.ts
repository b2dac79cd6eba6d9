import { DAILY_QUESTION_COUNT } from '@/src/features/daily/dailyQuiz';
import { getRatio } from '@/src/features/progress/scores';
import { getAreaCountryIds } from '@/src/features/quiz/areas';
import { countMasteredCountries } from '@/src/features/review/mastery';
import { CONTINENTS } from '@/src/types/country';
import {
  ACHIEVEMENT_IDS,
  type AchievementId,
  type Progress,
  type Score,
} from '@/src/types/progress';
import type { AreaScope } from '@/src/types/quiz';
import type { ReviewItems, Skill } from '@/src/types/review';

/** Returns how far the learner is toward an achievement; it unlocks when `score` reaches `total`. */
export function getAchievementScore(
  id: AchievementId,
  { items, streak, dailyResults }: Progress,
  unlockedSkills: readonly Skill[],
): Score {
  switch (id) {
    case 'firstSession':
      return { score: streak.lastActiveDate === null ? 0 : 1, total: 1 };
    case 'weekStreak':
      return { score: streak.bestStreak, total: 7 };
    case 'monthStreak':
      return { score: streak.bestStreak, total: 30 };
    case 'continentMastered':
      return getBestContinentScore(items, unlockedSkills);
    case 'allCapitalsMastered':
      return getAreaMastery(items, { type: 'world' }, ['countryToCapital']);
    case 'perfectDaily':
      return {
        score: Math.max(0, ...dailyResults.map((result) => result.score)),
        total: DAILY_QUESTION_COUNT,
      };
  }
}

export function unlockAchievements(
  progress: Progress,
  unlockedSkills: readonly Skill[],
  now: Date,
): Progress {
  const earned = ACHIEVEMENT_IDS.filter((id) => {
    if (progress.achievements.some((achievement) => achievement.id === id)) return false;
    const { score, total } = getAchievementScore(id, progress, unlockedSkills);
    return score >= total;
  }).map((id) => ({ id, unlockedAt: now.toISOString() }));
  return { ...progress, achievements: [...progress.achievements, ...earned] };
}

/** Returns the number of mastered countries in an area, out of all its countries. */
function getAreaMastery(items: ReviewItems, area: AreaScope, skills: readonly Skill[]): Score {
  const countryIds = getAreaCountryIds(area);
  return { score: countMasteredCountries(items, countryIds, skills), total: countryIds.length };
}

function getBestContinentScore(items: ReviewItems, skills: readonly Skill[]): Score {
  const scores = CONTINENTS.map((name) =>
    getAreaMastery(items, { type: 'continent', name }, skills),
  );
  return scores.sort((a, b) => getRatio(b) - getRatio(a) || a.total - b.total)[0];
}
