import { countries } from '@/src/data/countries';
import type { Country } from '@/src/types/country';

import { getTypoTolerance, isWithinDistance } from './editDistance';
import { sortByName } from './names';
import { getSpellings, normalizeName, removeSpaces } from './normalizeName';

const MIN_INFIX_LENGTH = 3;

type Ranks = Record<'exact' | 'prefix' | 'wordPrefix' | 'infix', number>;

// Lower ranks come first. Matches that the list shows precede matches of names that it does not.
const NAME_RANKS: Ranks = { exact: 0, prefix: 3, wordPrefix: 4, infix: 9 };
const CAPITAL_RANKS: Ranks = { exact: 1, prefix: 5, wordPrefix: 6, infix: 10 };
const OTHER_NAME_RANKS: Ranks = { exact: 2, prefix: 7, wordPrefix: 8, infix: 11 };

interface SearchTerm {
  country: Country;
  words: string[];
  /** `words` joined without spaces. */
  key: string;
  ranks: Ranks;
}

interface SearchIndex {
  countriesByName: Country[];
  terms: SearchTerm[];
}

let searchIndex: SearchIndex | undefined;

function createTerms(country: Country, names: string[], ranks: Ranks): SearchTerm[] {
  return names.flatMap(getSpellings).map((spelling) => ({
    country,
    words: spelling.split(' '),
    key: removeSpaces(spelling),
    ranks,
  }));
}

function createSearchIndex(): SearchIndex {
  return {
    countriesByName: sortByName(countries),
    terms: countries.flatMap((country) => [
      ...createTerms(country, [country.name], NAME_RANKS),
      ...createTerms(country, [country.capital], CAPITAL_RANKS),
      ...createTerms(
        country,
        [...country.alternativeNames, ...country.alternativeCapitals, ...country.formerNames],
        OTHER_NAME_RANKS,
      ),
    ]),
  };
}

function getMatchRank(term: SearchTerm, queryWords: string[], queryKey: string): number | null {
  if (!term.key.includes(queryWords[0])) return null;
  if (term.key === queryKey) return term.ranks.exact;
  if (term.key.startsWith(queryKey)) return term.ranks.prefix;
  if (queryWords.every((queryWord) => term.words.some((word) => word.startsWith(queryWord)))) {
    return term.ranks.wordPrefix;
  }
  const isInfix =
    queryKey.length >= MIN_INFIX_LENGTH && term.words.some((word) => word.includes(queryKey));
  return isInfix ? term.ranks.infix : null;
}

function getTypoRank(term: SearchTerm, queryKey: string): number | null {
  // Requiring the same first letter skips the edit distance for most terms.
  const isTypo =
    term.key[0] === queryKey[0] && isWithinDistance(queryKey, term.key, getTypoTolerance(term.key));
  return isTypo ? term.ranks.exact : null;
}

function rankCountries(
  index: SearchIndex,
  getRank: (term: SearchTerm) => number | null,
): Country[] {
  const bestRanks: Record<string, number> = {};
  for (const term of index.terms) {
    const rank = getRank(term);
    if (rank === null) continue;
    bestRanks[term.country.id] = Math.min(rank, bestRanks[term.country.id] ?? rank);
  }
  return index.countriesByName
    .filter((country) => country.id in bestRanks)
    .sort((a, b) => bestRanks[a.id] - bestRanks[b.id]);
}

/**
 * Finds countries by any of their names or capitals: best match first, then alphabetically. A query
 * that matches nothing is read as a typo, and a query without letters or digits returns them all.
 */
export function searchCountries(query: string): Country[] {
  searchIndex ??= createSearchIndex();
  const queryWords = normalizeName(query).split(' ');
  const queryKey = queryWords.join('');
  if (queryKey === '') return [...searchIndex.countriesByName];

  const matches = rankCountries(searchIndex, (term) => getMatchRank(term, queryWords, queryKey));
  if (matches.length > 0) return matches;
  return rankCountries(searchIndex, (term) => getTypoRank(term, queryKey));
}
