import type { MixUp, Skill } from '@/src/types/review';

export interface MixUpPair {
  countryIds: [string, string];
  /** Confusions in either direction, over all counted skills. */
  count: number;
}

/**
 * Merges the mix-ups of `skills` by unordered pair of countries: most frequent first, then most
 * recent. Pass the unlocked skills, because a drill cannot resolve a mix-up of any other.
 */
export function getMixUpPairs(mixUps: MixUp[], skills: readonly Skill[]): MixUpPair[] {
  const newestFirst = mixUps.filter((mixUp) => skills.includes(mixUp.skill)).reverse();
  const pairsByKey = new Map<string, MixUpPair>();
  for (const { countryId, chosenId, count } of newestFirst) {
    const countryIds: MixUpPair['countryIds'] =
      countryId < chosenId ? [countryId, chosenId] : [chosenId, countryId];
    const key = countryIds.join();
    pairsByKey.set(key, { countryIds, count: count + (pairsByKey.get(key)?.count ?? 0) });
  }
  return [...pairsByKey.values()].sort((a, b) => b.count - a.count);
}

export function findMixUpPair(
  pairs: MixUpPair[],
  countryIds: MixUpPair['countryIds'],
): MixUpPair | undefined {
  return pairs.find((pair) => countryIds.every((id) => pair.countryIds.includes(id)));
}
