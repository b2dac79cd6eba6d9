import { getDueItems } from '@/src/features/review/reviewQueue';
import { findItem } from '@/src/features/review/topics';
import type { Learner } from '@/src/types/learner';

import { selectCoachingTopics } from './coachingTopics';
import { getTodayUsage, QUESTIONS_PER_MINUTE } from './coachingUsage';

type CoachingStatus = 'ready' | 'interrupted' | 'completed';

interface CoachingPreview {
  status: CoachingStatus;
  questionCount: number;
  minutes: number;
  /** All due items, also those that do not fit in the session. */
  dueCount: number;
  newCount: number;
}

export function getCoachingPreview(learner: Learner): CoachingPreview {
  const { progress, unlockedSkills, now } = learner;
  const topics = selectCoachingTopics(learner);
  return {
    status: getStatus(learner),
    questionCount: topics.length,
    minutes: Math.ceil(topics.length / QUESTIONS_PER_MINUTE),
    dueCount: getDueItems(progress.items, unlockedSkills, now).length,
    newCount: topics.filter((topic) => !findItem(progress.items, topic)).length,
  };
}

function getStatus({ progress, now }: Learner): CoachingStatus {
  const { coachingUsedToday, remainingCount } = getTodayUsage(progress.coachingUsage, now);
  if (remainingCount > 0) return 'interrupted';
  return coachingUsedToday > 0 ? 'completed' : 'ready';
}
