/** Returns a number in [0, 1), like `Math.random`. */
export type Random = () => number;

/**
 * Returns a Mulberry32 generator seeded with the FNV-1a hash of `seed`. Daily and class quizzes
 * depend on its exact sequence, so a change gives learners on different versions different questions.
 */
export function createSeededRandom(seed: string): Random {
  let state = 0x811c9dc5;
  for (let index = 0; index < seed.length; index += 1) {
    state = Math.imul(state ^ seed.charCodeAt(index), 0x01000193);
  }
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  };
}

export function pickIndex(length: number, random: Random): number {
  return Math.floor(random() * length);
}

export function shuffleArray<T>(values: readonly T[], random: Random): T[] {
  const shuffled = [...values];
  for (let index = shuffled.length - 1; index > 0; index -= 1) {
    const swapIndex = pickIndex(index + 1, random);
    [shuffled[index], shuffled[swapIndex]] = [shuffled[swapIndex], shuffled[index]];
  }
  return shuffled;
}

/** Returns an id that is unique on one device. */
export function createId(now: Date, random: Random): string {
  return `${now.getTime().toString(36)}-${pickIndex(2 ** 32, random).toString(36)}`;
}
