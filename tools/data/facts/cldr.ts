import type { Region } from '@/src/types/country';
import { readPackageJson } from '@/tools/data/files';
import { LANGUAGE_CHANGES, LANGUAGE_NAMES, POPULATIONS } from '@/tools/data/tables/corrections';
import { REGIONS } from '@/tools/data/tables/regions';

interface TerritoryInfo {
  _population: string;
  languagePopulation: Record<string, { _populationPercent: string; _officialStatus?: string }>;
}

const OFFICIAL_STATUSES = ['official', 'de_facto_official'];

const { territoryContainment } = readPackageJson<{
  supplemental: { territoryContainment: Record<string, { _contains: string[] }> };
}>('cldr-core/supplemental/territoryContainment.json').supplemental;

const { territoryInfo } = readPackageJson<{
  supplemental: { territoryInfo: Record<string, TerritoryInfo> };
}>('cldr-core/supplemental/territoryInfo.json').supplemental;

const languageNames = readPackageJson<{
  main: { en: { localeDisplayNames: { languages: Record<string, string> } } };
}>('cldr-localenames-full/main/en/languages.json').main.en.localeDisplayNames.languages;

export function getUnMemberCodes(): string[] {
  return territoryContainment.UN._contains;
}

export function getRegion(alpha2Code: string): Region {
  const region = REGIONS.find(({ m49Codes }) =>
    m49Codes.some((m49Code) => territoryContainment[m49Code]._contains.includes(alpha2Code)),
  );
  if (!region) throw new Error(`No entry of REGIONS contains alpha2Code ${alpha2Code}`);
  return region;
}

export function getPopulation(countryId: string, alpha2Code: string): number {
  return POPULATIONS[countryId] ?? Number(territoryInfo[alpha2Code]._population);
}

function getLanguageName(languageCode: string): string {
  const name = LANGUAGE_NAMES[languageCode] ?? languageNames[languageCode];
  if (!name) throw new Error(`languageCode ${languageCode} needs an entry in LANGUAGE_NAMES`);
  return name;
}

/** Returns CLDR's official languages, most spoken first, followed by the added ones. */
export function getLanguages(countryId: string, alpha2Code: string): string[] {
  const { add = [], remove = [] } = LANGUAGE_CHANGES[countryId] ?? {};
  const officialCodes = Object.entries(territoryInfo[alpha2Code].languagePopulation)
    .filter(([, usage]) => OFFICIAL_STATUSES.includes(usage._officialStatus ?? ''))
    .sort(([, a], [, b]) => Number(b._populationPercent) - Number(a._populationPercent))
    .map(([locale]) => locale.split(/[-_]/)[0])
    .filter((languageCode) => !remove.includes(languageCode));
  return [...new Set([...officialCodes, ...add])].map(getLanguageName);
}
