import { getCountryData, type TCountryCode, type TCurrencyCode } from 'countries-list';
import { currencies } from 'countries-list/currencies';

import { createNameKey } from '@/src/features/atlas/normalizeName';
import type { CountryFacts } from '@/src/types/country';
import { writeGeneratedFile } from '@/tools/data/files';
import {
  CAPITALS,
  CURRENCY_NAMES,
  FACTS_CHECKED_DATE,
  NAMES,
} from '@/tools/data/tables/corrections';
import {
  CAPITAL_REVEALS_NAME_IDS,
  DEFINITE_ARTICLE_IDS,
  FREE_IDS,
  NON_UN_MEMBER_CODES,
} from '@/tools/data/tables/countrySets';
import { FLAG_DESCRIPTIONS } from '@/tools/data/tables/flagDescriptions';
import { CAPITAL_NOTES, CONTINENT_NOTES, FLAG_NOTES } from '@/tools/data/tables/notes';
import {
  ALTERNATIVE_CAPITALS,
  ALTERNATIVE_NAMES,
  FORMER_NAMES,
} from '@/tools/data/tables/otherNames';

import { getLanguages, getPopulation, getRegion, getUnMemberCodes } from './cldr';
import { getAreaKm2 } from './factbook';
import { getCapitalCoordinates } from './geonames';

function isSameName(first: string, second: string): boolean {
  return createNameKey(first) === createNameKey(second);
}

function getAlternativeNames(countryId: string, name: string, localName: string): string[] {
  const names = ALTERNATIVE_NAMES[countryId] ?? [];
  if ([name, ...names].some((knownName) => isSameName(knownName, localName))) return names;
  // Some right-to-left names in countries-list contain invisible direction marks.
  return [...names, localName.replace(/\p{Cf}/gu, '')];
}

/** Turns "Peruvian Sol" into "Peruvian sol". */
function getCurrencyName(currencyCode: TCurrencyCode): string {
  return (
    CURRENCY_NAMES[currencyCode] ??
    currencies[currencyCode].name.replace(/ \S+$/, (lastWord) => lastWord.toLowerCase())
  );
}

function createCountryFacts(alpha2Code: string): CountryFacts {
  const source = getCountryData(alpha2Code as TCountryCode);
  const id = source.iso3;
  const name = NAMES[id] ?? source.name;
  const capital = CAPITALS[id] ?? source.capital;
  const { lat, lon } = getCapitalCoordinates(id, alpha2Code, capital);
  const region = getRegion(alpha2Code);
  return {
    id,
    name,
    alternativeNames: getAlternativeNames(id, name, source.native),
    formerNames: FORMER_NAMES[id] ?? [],
    hasDefiniteArticle: DEFINITE_ARTICLE_IDS.includes(id),
    capital,
    alternativeCapitals: ALTERNATIVE_CAPITALS[id] ?? [],
    capitalNote: CAPITAL_NOTES[id] ?? null,
    capitalRevealsName: CAPITAL_REVEALS_NAME_IDS.includes(id),
    capitalLat: lat,
    capitalLon: lon,
    continent: region.continent,
    continentNote: CONTINENT_NOTES[id] ?? null,
    region: region.name,
    population: getPopulation(id, alpha2Code),
    areaKm2: getAreaKm2(id, alpha2Code),
    languages: getLanguages(id, alpha2Code),
    currency: getCurrencyName(source.currency[0]),
    flagAsset: alpha2Code.toLowerCase(),
    flagDescription: FLAG_DESCRIPTIONS[id],
    flagNote: FLAG_NOTES[id] ?? null,
    free: FREE_IDS.includes(id),
  };
}

/** Writes countries.json, sorted by id with one country a line, and metadata.json. */
export function generateFacts(): void {
  const lines = [...getUnMemberCodes(), ...NON_UN_MEMBER_CODES]
    .map(createCountryFacts)
    .sort((a, b) => a.id.localeCompare(b.id, 'en'))
    .map((facts) => JSON.stringify(facts));
  writeGeneratedFile('countries.json', `[\n${lines.join(',\n')}\n]\n`);
  writeGeneratedFile(
    'metadata.json',
    `${JSON.stringify({ factsCheckedDate: FACTS_CHECKED_DATE })}\n`,
  );
}
