import { isSelfRevealing } from '@/src/features/quiz/questions';
import { getScopeTopics } from '@/src/features/quiz/scope';
import { pickIndex, type Random } from '@/src/features/random/random';
import type { Learner } from '@/src/types/learner';
import type { Scope } from '@/src/types/quiz';
import { SKILLS, type Topic } from '@/src/types/review';

export function getTimedTopics(scope: Scope, learner: Learner): Topic[] {
  return getScopeTopics(scope, SKILLS, learner).filter((topic) => !isSelfRevealing(topic));
}

/** Picks the next topic. A country repeats only after all the others, and never twice in a row. */
export function pickTimedTopic(pool: Topic[], asked: Topic[], random: Random): Topic {
  const countryCount = new Set(pool.map((topic) => topic.countryId)).size;
  const excludedCount = Math.max(asked.length % countryCount, 1);
  const excludedIds = new Set(asked.slice(-excludedCount).map((topic) => topic.countryId));
  const candidates =
    countryCount === 1 ? pool : pool.filter((topic) => !excludedIds.has(topic.countryId));
  return candidates[pickIndex(candidates.length, random)];
}
