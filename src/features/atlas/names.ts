import type { Country } from '@/src/types/country';

/** Returns the name as it appears inside a sentence: "Peru", "the Netherlands". */
export function getNameInSentence(country: Country): string {
  return country.hasDefiniteArticle ? `the ${country.name}` : country.name;
}
