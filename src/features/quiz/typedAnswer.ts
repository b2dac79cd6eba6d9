import { countries, getCountry } from '@/src/data/countries';
import {
  getTypoTolerance,
  isWithinDistance,
  MAX_TYPO_DISTANCE,
} from '@/src/features/atlas/editDistance';
import { createNameKey, getSpellings, removeSpaces } from '@/src/features/atlas/normalizeName';
import type { Country } from '@/src/types/country';
import type { Skill } from '@/src/types/review';

export type TypedAnswerGrade = 'correct' | 'misspelled' | 'wrong';

/** A country's names, normalized and without spaces. */
interface NameKeys {
  names: string[];
  capitals: string[];
  formerNames: string[];
}

const nameKeysByCountryId: Record<string, NameKeys> = {};

function listNames(country: Country): string[] {
  return [country.name, ...country.alternativeNames];
}

function listCapitals(country: Country): string[] {
  return [country.capital, ...country.alternativeCapitals];
}

function createKeys(names: string[]): string[] {
  return names.flatMap(getSpellings).map(removeSpaces);
}

function getNameKeys(country: Country): NameKeys {
  nameKeysByCountryId[country.id] ??= {
    names: createKeys(listNames(country)),
    capitals: createKeys(listCapitals(country)),
    formerNames: createKeys(country.formerNames),
  };
  return nameKeysByCountryId[country.id];
}

function getAcceptedKeys(country: Country, skill: Skill): string[] {
  const { names, capitals } = getNameKeys(country);
  return skill === 'countryToCapital' ? capitals : names;
}

/** Returns every known name except the former ones of `target`, which may be its old spellings. */
function getKnownKeys(target: Country): string[] {
  return countries.flatMap((country) => {
    const { names, capitals, formerNames } = getNameKeys(country);
    return names.concat(capitals, country === target ? [] : formerNames);
  });
}

/** Returns the edit distance to the nearest of `keys`, or null if it is too large for a typo. */
function findTypoDistance(typedKey: string, keys: string[]): number | null {
  for (let distance = 0; distance <= MAX_TYPO_DISTANCE; distance++) {
    const tolerantKeys = keys.filter((key) => getTypoTolerance(key) >= distance);
    if (tolerantKeys.some((key) => isWithinDistance(typedKey, key, distance))) return distance;
  }
  return null;
}

/**
 * Grades `text` as the capital of the country for `countryToCapital`, and as its name otherwise.
 * A small typo is 'misspelled', unless `text` is nearer to another known name, as "Iran" is for Iraq.
 */
export function gradeTypedAnswer(text: string, countryId: string, skill: Skill): TypedAnswerGrade {
  const country = getCountry(countryId);
  const typedKey = createNameKey(text);
  const distance = findTypoDistance(typedKey, getAcceptedKeys(country, skill));
  if (distance === null) return 'wrong';
  if (distance === 0) return 'correct';

  const hasNearerName = getKnownKeys(country).some((key) =>
    isWithinDistance(typedKey, key, distance - 1),
  );
  return hasNearerName ? 'wrong' : 'misspelled';
}

/** Returns the accepted name nearest to `text`: "Cape Town", not "Pretoria", for "Cape Twon". */
export function findCorrectSpelling(text: string, countryId: string, skill: Skill): string | null {
  const country = getCountry(countryId);
  const typedKey = createNameKey(text);
  const distance = findTypoDistance(typedKey, getAcceptedKeys(country, skill));
  if (distance === null) return null;
  const names = skill === 'countryToCapital' ? listCapitals(country) : listNames(country);
  return names.find((name) => findTypoDistance(typedKey, createKeys([name])) === distance) ?? null;
}

/** Returns the country for which `text` would be accepted in a `skill` question, if any. */
export function findCountryIdByAnswer(text: string, skill: Skill): string | null {
  const typedKey = createNameKey(text);
  const exactMatch = countries.find((country) =>
    getAcceptedKeys(country, skill).includes(typedKey),
  );
  const match =
    exactMatch ?? countries.find(({ id }) => gradeTypedAnswer(text, id, skill) === 'misspelled');
  return match?.id ?? null;
}
