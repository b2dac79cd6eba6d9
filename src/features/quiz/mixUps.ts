import type { Attempt, Question } from '@/src/types/quiz';
import type { MixUp, Topic } from '@/src/types/review';

import { isValidDistractor } from './distractors';

export const MAX_MIX_UP_COUNT = 200;
const RESOLVING_STREAK = 2;

/** Records a wrong choice, or counts a correct first attempt toward resolving the topic's mix-ups. */
export function updateMixUps(mixUps: MixUp[], { question, chosenId, correct }: Attempt): MixUp[] {
  if (!correct) return chosenId === null ? mixUps : addMixUp(mixUps, question, chosenId);
  if (question.retryCount > 0) return mixUps;
  return mixUps
    .map((mixUp) =>
      isTestedBy(mixUp, question) ? { ...mixUp, correctStreak: mixUp.correctStreak + 1 } : mixUp,
    )
    .filter((mixUp) => mixUp.correctStreak < RESOLVING_STREAK);
}

/** Returns the countries chosen in place of the topic's country, most frequent first. */
export function getConfusedCountryIds(mixUps: MixUp[], topic: Topic): string[] {
  return mixUps
    .filter((mixUp) => isSameTopic(mixUp, topic))
    .sort((a, b) => b.count - a.count)
    .map((mixUp) => mixUp.chosenId);
}

function addMixUp(mixUps: MixUp[], topic: Topic, chosenId: string): MixUp[] {
  const previous = mixUps.find((mixUp) => isSameTopic(mixUp, topic) && mixUp.chosenId === chosenId);
  const updated: MixUp = {
    countryId: topic.countryId,
    skill: topic.skill,
    chosenId,
    count: (previous?.count ?? 0) + 1,
    correctStreak: 0,
  };
  return [...mixUps.filter((mixUp) => mixUp !== previous), updated].slice(-MAX_MIX_UP_COUNT);
}

/** A choice question that could have offered the confused country, and did not, is no test. */
function isTestedBy(mixUp: MixUp, question: Question): boolean {
  return (
    isSameTopic(mixUp, question) &&
    (question.format !== 'choice' ||
      question.choiceIds.includes(mixUp.chosenId) ||
      !isValidDistractor(question, mixUp.chosenId))
  );
}

function isSameTopic(a: Topic, b: Topic): boolean {
  return a.countryId === b.countryId && a.skill === b.skill;
}
