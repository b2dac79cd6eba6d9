/** Counts the insertions, deletions, substitutions and adjacent transpositions between two texts. */
export function getEditDistance(first: string, second: string): number {
  // distances[i][j] is the distance between the first i and the first j characters.
  const distances = [Array.from({ length: second.length + 1 }, (_, j) => j)];
  for (let i = 1; i <= first.length; i++) {
    distances[i] = [i];
    for (let j = 1; j <= second.length; j++) {
      const isTransposed =
        i > 1 && j > 1 && first[i - 1] === second[j - 2] && first[i - 2] === second[j - 1];
      distances[i][j] = Math.min(
        distances[i - 1][j] + 1,
        distances[i][j - 1] + 1,
        distances[i - 1][j - 1] + (first[i - 1] === second[j - 1] ? 0 : 1),
        isTransposed ? distances[i - 2][j - 2] + 1 : Infinity,
      );
    }
  }
  return distances[first.length][second.length];
}

export function isWithinDistance(first: string, second: string, maxDistance: number): boolean {
  return (
    Math.abs(first.length - second.length) <= maxDistance &&
    getEditDistance(first, second) <= maxDistance
  );
}

/** Returns the largest edit distance from `name` that still counts as a typo. */
export function getTypoTolerance(name: string): number {
  if (name.length < 4) return 0;
  return name.length < 7 ? 1 : 2;
}
