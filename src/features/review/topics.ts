import type { ReviewItem, ReviewItems, Skill, Topic } from '@/src/types/review';

export const CAPITAL_SKILLS: readonly Skill[] = ['countryToCapital', 'capitalToCountry'];

export function getItemId({ countryId, skill }: Topic): string {
  return `${countryId}:${skill}`;
}

export function findItem(items: ReviewItems, topic: Topic): ReviewItem | undefined {
  return items[getItemId(topic)];
}

/** Returns `items` with each of `updatedItems` added or replaced. */
export function upsertItems(items: ReviewItems, updatedItems: ReviewItem[]): ReviewItems {
  return { ...items, ...Object.fromEntries(updatedItems.map((item) => [item.id, item])) };
}

export function listTopics(countryIds: readonly string[], skills: readonly Skill[]): Topic[] {
  return countryIds.flatMap((countryId) => skills.map((skill) => ({ countryId, skill })));
}

/** Returns the first `count` topics, skipping those of a country that has reached its limit. */
export function takeTopics<T extends Topic>(
  topics: readonly T[],
  count: number,
  getCountryLimit: (countryId: string) => number = () => 1,
): T[] {
  const takenCounts = new Map<string, number>();
  const taken: T[] = [];
  for (const topic of topics) {
    if (taken.length >= count) break;
    const takenCount = takenCounts.get(topic.countryId) ?? 0;
    if (takenCount < getCountryLimit(topic.countryId)) {
      takenCounts.set(topic.countryId, takenCount + 1);
      taken.push(topic);
    }
  }
  return taken;
}

/** Spaces each country's topics evenly over the list; countries keep their order of first appearance. */
export function spreadTopics(topics: readonly Topic[]): Topic[] {
  const countryIds = [...new Set(topics.map((topic) => topic.countryId))];
  return countryIds
    .flatMap((countryId, countryIndex) =>
      topics
        .filter((topic) => topic.countryId === countryId)
        .map((topic, index, countryTopics) => ({
          topic,
          position: (index + countryIndex / countryIds.length) / countryTopics.length,
        })),
    )
    .sort((a, b) => a.position - b.position)
    .map(({ topic }) => topic);
}
