interface RoundedPopulation {
  value: number;
  unit: 'person' | 'million' | 'billion';
}

/** Keeps two significant digits: sources differ by over 10% for many countries. */
export function roundPopulation(population: number): RoundedPopulation {
  const value = Number(population.toPrecision(2));
  if (value >= 1e9) return { value: value / 1e9, unit: 'billion' };
  if (value >= 1e6) return { value: value / 1e6, unit: 'million' };
  return { value, unit: 'person' };
}
