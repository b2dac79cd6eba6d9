import { normalizeName } from '@/src/features/atlas/normalizeName';
import { CONTINENTS, type Country } from '@/src/types/country';

import { countries, getCountry, isCountryId, regions } from '../countries';

const findIds = (predicate: (country: Country) => boolean) =>
  countries.filter(predicate).map((country) => country.id);

describe('countries', () => {
  test.each(['id', 'name', 'capital', 'flagAsset', 'flagDescription'] as const)(
    'has 197 distinct values of %s',
    (field) => {
      expect(new Set(countries.map((country) => country[field]).filter(Boolean)).size).toBe(197);
    },
  );

  test('is sorted by id', () => {
    const ids = countries.map((country) => country.id);

    expect(ids).toEqual([...ids].sort());
  });

  test.each([
    ['Africa', 54],
    ['Asia', 49],
    ['Europe', 45],
    ['North America', 23],
    ['Oceania', 14],
    ['South America', 12],
  ])('%s has %i', (continent, expectedCount) => {
    expect(findIds((country) => country.continent === continent)).toHaveLength(expectedCount);
  });

  test('has exactly 20 free entries', () => {
    expect(findIds((country) => country.free)).toHaveLength(20);
  });

  test('has a free entry on every continent', () => {
    const freeCountries = countries.filter((country) => country.free);

    expect(new Set(freeCountries.map((country) => country.continent))).toEqual(new Set(CONTINENTS));
  });

  test.each(['population', 'areaKm2'] as const)('always has a positive %s', (field) => {
    expect(findIds((country) => !(country[field] > 0))).toEqual([]);
  });

  test.each(['languages', 'currency', 'shapePath'] as const)('never has empty %s', (field) => {
    expect(findIds((country) => country[field].length === 0)).toEqual([]);
  });

  test.each([
    ['NER', { areaKm2: 1_267_000 }],
    ['VAT', { areaKm2: 0.44 }],
    ['GNQ', { capital: 'Ciudad de la Paz' }],
    ['BGR', { currency: 'Euro' }],
    ['PER', { currency: 'Peruvian sol', languages: ['Spanish', 'Quechua', 'Aymara'] }],
    ['CRI', { capitalLat: 9.93, capitalLon: -84.08 }],
  ])('%s has %j', (countryId, expectedFacts) => {
    expect(getCountry(countryId)).toMatchObject(expectedFacts);
  });

  test('sets capitalRevealsName wherever the capital contains the name', () => {
    expect(
      findIds((country) => country.capital.includes(country.name) && !country.capitalRevealsName),
    ).toEqual([]);
  });

  test('has no flagDescription with a word that starts like the name of its country', () => {
    const revealsName = ({ name, flagDescription }: Country) =>
      normalizeName(name)
        .split(' ')
        .filter((word) => word.length >= 4)
        .some((word) => ` ${normalizeName(flagDescription)}`.includes(` ${word.slice(0, 5)}`));

    expect(findIds(revealsName)).toEqual([]);
  });

  test('no capital note refers to the capital by a pronoun', () => {
    expect(findIds(({ capitalNote }) => /^Its?\b|\bhere\b/.test(capitalNote ?? ''))).toEqual([]);
  });

  test.each([
    ['VAT', ['ITA']],
    ['MCO', ['FRA']],
    ['LIE', ['AUT', 'CHE']],
    ['XKX', ['ALB', 'MKD', 'MNE', 'SRB']],
    ['SUR', ['BRA', 'FRA', 'GUY']],
    ['SOM', ['DJI', 'ETH', 'KEN']],
    ['MAR', ['DZA', 'ESP']],
    ['BWA', ['NAM', 'ZAF', 'ZMB', 'ZWE']],
    ['CYP', []],
  ])('the neighbors of %s are %j', (countryId, expected) => {
    expect(getCountry(countryId).neighborIds).toEqual(expected);
  });
});

describe('regions', () => {
  test('has 20 entries', () => {
    expect(regions).toHaveLength(20);
  });

  test('each has enough countries for a 4-choice question', () => {
    expect(
      regions.filter(({ name }) => findIds((country) => country.region === name).length < 4),
    ).toEqual([]);
  });
});

test('getCountry throws an error that names an unknown id', () => {
  expect(() => getCountry('ATL')).toThrow('received "ATL"');
});

test.each([
  ['XKX', true],
  ['GRL', false],
  ['constructor', false],
])('isCountryId(%s) is %s', (id, expectedResult) => {
  expect(isCountryId(id)).toBe(expectedResult);
});
