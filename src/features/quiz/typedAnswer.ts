import { countries, getCountry } from '@/src/data/countries';
import {
  getEditDistance,
  getTypoTolerance,
  isWithinDistance,
} from '@/src/features/atlas/editDistance';
import { getSpellings, normalizeName, removeSpaces } from '@/src/features/atlas/normalizeName';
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

function createKeys(names: string[]): string[] {
  return names.flatMap(getSpellings).map(removeSpaces);
}

function getNameKeys(country: Country): NameKeys {
  nameKeysByCountryId[country.id] ??= {
    names: createKeys([country.name, ...country.alternativeNames]),
    capitals: createKeys([country.capital, ...country.alternativeCapitals]),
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

/**
 * Grades `text` as the capital of the country for `countryToCapital`, and as its name otherwise.
 * A small typo is 'misspelled', unless `text` is nearer to another known name, as "Iran" is for Iraq.
 */
export function gradeTypedAnswer(text: string, countryId: string, skill: Skill): TypedAnswerGrade {
  const country = getCountry(countryId);
  const typedKey = removeSpaces(normalizeName(text));
  const distances = getAcceptedKeys(country, skill)
    .filter((key) => isWithinDistance(typedKey, key, getTypoTolerance(key)))
    .map((key) => getEditDistance(typedKey, key));
  if (distances.length === 0) return 'wrong';

  const distance = Math.min(...distances);
  if (distance === 0) return 'correct';

  const hasNearerName = getKnownKeys(country).some((key) =>
    isWithinDistance(typedKey, key, distance - 1),
  );
  return hasNearerName ? 'wrong' : 'misspelled';
}

/** Returns the country for which `text` would be accepted in a `skill` question, if any. */
export function findCountryIdByAnswer(text: string, skill: Skill): string | null {
  const typedKey = removeSpaces(normalizeName(text));
  const exactMatch = countries.find((country) =>
    getAcceptedKeys(country, skill).includes(typedKey),
  );
  const match =
    exactMatch ?? countries.find(({ id }) => gradeTypedAnswer(text, id, skill) === 'misspelled');
  return match?.id ?? null;
}
