export const MAX_TYPO_DISTANCE = 2;

/**
 * Whether at most `maxDistance` insertions, deletions, substitutions and adjacent transpositions
 * turn `first` into `second`. The cost is exponential in `maxDistance`, and low for a typo's.
 */
export function isWithinDistance(first: string, second: string, maxDistance: number): boolean {
  if (first === second) return true;
  if (maxDistance === 0 || Math.abs(first.length - second.length) > maxDistance) return false;

  let index = 0;
  while (first[index] === second[index]) index++;

  const matchesAfterSkipping = (firstCount: number, secondCount: number): boolean =>
    isWithinDistance(
      first.slice(index + firstCount),
      second.slice(index + secondCount),
      maxDistance - 1,
    );
  const isTransposed = first[index] === second[index + 1] && first[index + 1] === second[index];
  return (
    matchesAfterSkipping(1, 1) ||
    matchesAfterSkipping(1, 0) ||
    matchesAfterSkipping(0, 1) ||
    (isTransposed && matchesAfterSkipping(2, 2))
  );
}

/** Returns the largest edit distance from `name` that still counts as a typo. */
export function getTypoTolerance(name: string): number {
  if (name.length < 4) return 0;
  return name.length < 7 ? 1 : MAX_TYPO_DISTANCE;
}
