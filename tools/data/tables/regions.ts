import type { Region } from '@/src/types/country';

/** UN M49 regions. One with under 4 countries is merged with its neighbor, to fill a question. */
export const REGIONS: (Region & { m49Codes: string[] })[] = [
  { continent: 'Africa', name: 'Eastern Africa', m49Codes: ['014'] },
  { continent: 'Africa', name: 'Middle Africa', m49Codes: ['017'] },
  { continent: 'Africa', name: 'Northern Africa', m49Codes: ['015'] },
  { continent: 'Africa', name: 'Southern Africa', m49Codes: ['018'] },
  { continent: 'Africa', name: 'Western Africa', m49Codes: ['011'] },
  { continent: 'Asia', name: 'Central Asia', m49Codes: ['143'] },
  { continent: 'Asia', name: 'Eastern Asia', m49Codes: ['030'] },
  { continent: 'Asia', name: 'Southeast Asia', m49Codes: ['035'] },
  { continent: 'Asia', name: 'Southern Asia', m49Codes: ['034'] },
  { continent: 'Asia', name: 'Western Asia', m49Codes: ['145'] },
  { continent: 'Europe', name: 'Eastern Europe', m49Codes: ['151'] },
  { continent: 'Europe', name: 'Northern Europe', m49Codes: ['154'] },
  { continent: 'Europe', name: 'Southern Europe', m49Codes: ['039'] },
  { continent: 'Europe', name: 'Western Europe', m49Codes: ['155'] },
  { continent: 'North America', name: 'Caribbean', m49Codes: ['029'] },
  { continent: 'North America', name: 'North and Central America', m49Codes: ['021', '013'] },
  { continent: 'Oceania', name: 'Australasia and Polynesia', m49Codes: ['053', '061'] },
  { continent: 'Oceania', name: 'Melanesia', m49Codes: ['054'] },
  { continent: 'Oceania', name: 'Micronesia', m49Codes: ['057'] },
  { continent: 'South America', name: 'South America', m49Codes: ['005'] },
];
