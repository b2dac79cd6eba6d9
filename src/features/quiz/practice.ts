import { shuffleArray, type Random } from '@/src/features/random/random';
import { groupTopics } from '@/src/features/review/reviewQueue';
import { CAPITAL_SKILLS, takeTopics } from '@/src/features/review/topics';
import type { Learner } from '@/src/types/learner';
import type { CapitalDirection, PracticeMode, PracticeRequest } from '@/src/types/quiz';
import type { Skill, Topic } from '@/src/types/review';

import { getScopeTopics } from './scope';

export function getPracticeSkills(
  mode: PracticeMode,
  direction: CapitalDirection,
): readonly Skill[] {
  if (mode !== 'capital') return [mode];
  return direction === 'both' ? CAPITAL_SKILLS : [direction];
}

/** Selects the topics of a capital, flag or map session, in random order. */
export function selectPracticeTopics(
  { mode, direction, scope, questionCount }: PracticeRequest,
  learner: Learner,
  random: Random,
): Topic[] {
  const topics = getScopeTopics(scope, getPracticeSkills(mode, direction), learner);
  const ranked = scope.type === 'weakSpots' ? topics : rankTopics(topics, learner, random);
  return shuffleArray(takeTopics(ranked, questionCount), random);
}

/** Returns `questionCount`, or the number of countries in a smaller scope. */
export function countPracticeQuestions(
  { mode, direction, scope, questionCount }: PracticeRequest,
  learner: Learner,
): number {
  const topics = getScopeTopics(scope, getPracticeSkills(mode, direction), learner);
  return takeTopics(topics, questionCount).length;
}

function rankTopics(topics: Topic[], { progress, now }: Learner, random: Random): Topic[] {
  const { due, unseen, scheduled } = groupTopics(topics, progress.items, now);
  return [...due, ...shuffleArray(unseen, random), ...scheduled];
}
