import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import type { ReviewItem, ReviewItems, Skill, Topic } from '@/src/types/review';

import { createReviewItem, isDue, LAPSE_DELAY_MINUTES, requestReview } from './scheduler';
import { findItem, upsertItems } from './topics';

interface TopicGroups {
  /** Requested items first, then the most overdue relative to their interval. */
  due: ReviewItem[];
  /** In the order given. */
  unseen: Topic[];
  /** Least recently answered first. */
  scheduled: ReviewItem[];
}

export function groupTopics(topics: readonly Topic[], items: ReviewItems, now: Date): TopicGroups {
  const due: ReviewItem[] = [];
  const unseen: Topic[] = [];
  const scheduled: ReviewItem[] = [];
  for (const topic of topics) {
    const item = findItem(items, topic);
    if (!item) unseen.push(topic);
    else if (isDue(item, now)) due.push(item);
    else scheduled.push(item);
  }
  return { due: sortByUrgency(due, now), unseen, scheduled: sortByLastAnswer(scheduled) };
}

/** Returns the due items of `skills`, ordered like `TopicGroups.due`. */
export function getDueItems(items: ReviewItems, skills: readonly Skill[], now: Date): ReviewItem[] {
  const dueItems = Object.values(items).filter(
    (item) => skills.includes(item.skill) && isDue(item, now),
  );
  return sortByUrgency(dueItems, now);
}

export function getOrCreateItem(items: ReviewItems, topic: Topic, now: Date): ReviewItem {
  return findItem(items, topic) ?? createReviewItem(topic.countryId, topic.skill, now);
}

export function requestTopics(items: ReviewItems, topics: Topic[], now: Date): ReviewItems {
  return upsertItems(
    items,
    topics.map((topic) => requestReview(getOrCreateItem(items, topic, now), now)),
  );
}

function sortByUrgency(items: ReviewItem[], now: Date): ReviewItem[] {
  return sortByKey(items, (item) =>
    item.isRequested ? Number.MIN_SAFE_INTEGER : -getOverdueRatio(item, now),
  );
}

function sortByLastAnswer(items: ReviewItem[]): ReviewItem[] {
  return sortByKey(items, (item) => Date.parse(item.lastAnsweredAt ?? item.intervalStartedAt));
}

function getOverdueRatio(item: ReviewItem, now: Date): number {
  const intervalMs = Math.max(
    item.intervalDays * millisecondsInDay,
    LAPSE_DELAY_MINUTES * millisecondsInMinute,
  );
  return (now.getTime() - Date.parse(item.dueAt)) / intervalMs;
}

/** Sorts ascending, computing each key once. */
function sortByKey(items: ReviewItem[], getKey: (item: ReviewItem) => number): ReviewItem[] {
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((a, b) => a.key - b.key)
    .map(({ item }) => item);
}
