import { getOrCreateItem } from '@/src/features/review/reviewQueue';
import { applyAnswer, requestReview, startInterval } from '@/src/features/review/scheduler';
import {
  findItem,
  getItemId,
  listTopics,
  takeTopics,
  upsertItems,
} from '@/src/features/review/topics';
import type { Learner } from '@/src/types/learner';
import type { Progress } from '@/src/types/progress';
import type { ReviewItem, Topic } from '@/src/types/review';
import type { Answer } from '@/src/types/session';

import { sortForTeaching } from './teachingOrder';

const ROUND_SIZE = 10;
const MAX_ANSWER_MS = 5_000;
const MAX_WRONG_CHOICE_COUNT = 1;
/** One day short of mastery, so that one later review masters the item. */
const PLACED_INTERVAL_DAYS = 6;

/** Selects the next round from the plan's unseen topics; empty once placement has asked them all. */
export function selectPlacementTopics({ plan, progress, unlockedSkills }: Learner): Topic[] {
  const countryIds = sortForTeaching(plan.targetCountryIds);
  const askedIds = new Set(progress.unplacedItemIds);
  // One skill at a time, so that feedback does not answer the same country's next question.
  const topics = unlockedSkills
    .flatMap((skill) => listTopics(countryIds, [skill]))
    .filter((topic) => !findItem(progress.items, topic) && !askedIds.has(getItemId(topic)));
  return takeTopics(topics, ROUND_SIZE);
}

/** Several wrong choices suggest that the correct ones were guesses. "I don't know" is no choice. */
export function hasTooManyWrongChoices(answers: Answer[]): boolean {
  const wrongChoices = answers.filter((answer) => !answer.correct && answer.chosen !== '');
  return wrongChoices.length > MAX_WRONG_CHOICE_COUNT;
}

export function getPlacedAnswers(answers: Answer[]): Answer[] {
  if (hasTooManyWrongChoices(answers)) return [];
  return answers.filter((answer) => answer.correct && answer.ms <= MAX_ANSWER_MS);
}

/** Starts the round's known topics at a 6-day interval. The others stay unseen, with no lapse. */
export function applyPlacement(progress: Progress, answers: Answer[], now: Date): Progress {
  const placed = getPlacedAnswers(answers);
  const unplaced = answers.filter((answer) => !placed.includes(answer));
  const placedItems = placed.map((answer) =>
    createPlacedItem(getOrCreateItem(progress.items, answer, now), now),
  );
  return {
    ...progress,
    items: upsertItems(progress.items, placedItems),
    unplacedItemIds: [...progress.unplacedItemIds, ...unplaced.map(getItemId)],
  };
}

function createPlacedItem(item: ReviewItem, now: Date): ReviewItem {
  const placedItem = startInterval(applyAnswer(item, true, now), PLACED_INTERVAL_DAYS, now);
  // "Practice this country" can be pressed between the answer and the end of its round.
  return item.isRequested ? requestReview(placedItem, now) : placedItem;
}
