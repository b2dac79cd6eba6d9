import fc from 'fast-check';

import { countries } from '@/src/data/countries';

import { searchCountries } from '../search';

const searchIds = (query: string) => searchCountries(query).map((country) => country.id);

describe('searchCountries', () => {
  test.each([
    ['any letter case', 'pErU', 'PER'],
    ['a capital', 'canberra', 'AUS'],
    ['missing accents', 'sao tome', 'STP'],
    ['decomposed accents', 'Bogota\u0301', 'COL'],
    ['a dotless i', 'Türkıye', 'TUR'],
    ['stray spaces', '  new   zealand ', 'NZL'],
    ['missing spaces', 'srilanka', 'LKA'],
    ['a curly apostrophe', 'Côte d’Ivoire', 'CIV'],
    ['an okina', 'Nukuʻalofa', 'TON'],
    ['"St" for "Saint"', 'St. Lucia', 'LCA'],
    ['"Saint" for "St."', 'saint georges', 'GRD'],
    ['"&" for "and"', 'trinidad & tobago', 'TTO'],
    ['a leading "the"', 'The Gambia', 'GMB'],
    ['words in another order', 'korea south', 'KOR'],
    ['an abbreviation', 'UK', 'GBR'],
    ['an abbreviation with periods', 'U.S.A.', 'USA'],
    ['a common name', 'Ivory Coast', 'CIV'],
    ['a local name', 'Deutschland', 'DEU'],
    ['a local name in its own script', '日本', 'JPN'],
    ['a former name', 'Swaziland', 'SWZ'],
    ['a former name of the capital', 'Nur-Sultan', 'KAZ'],
    ['an additional capital', 'cape town', 'ZAF'],
    ['a typo', 'Phillipines', 'PHL'],
  ])('accepts %s', (_title, query, expectedId) => {
    expect(searchIds(query)[0]).toBe(expectedId);
  });

  test('puts each country first for its own name', () => {
    expect(countries.filter(({ id, name }) => searchIds(name)[0] !== id)).toEqual([]);
  });

  test('puts each country first for its own capital', () => {
    expect(countries.filter(({ id, capital }) => searchIds(capital)[0] !== id)).toEqual([]);
  });

  test('ranks an exact match, then a prefix, then a later word', () => {
    expect(searchIds('guinea')).toEqual(['GIN', 'GNB', 'GNQ', 'PNG']);
  });

  test('ranks a name above a capital', () => {
    expect(searchIds('par').slice(0, 3)).toEqual(['PRY', 'FRA', 'SUR']);
  });

  test('finds text inside a word', () => {
    expect(searchIds('stan')).toEqual(expect.arrayContaining(['KAZ', 'PAK', 'UZB']));
  });

  test('returns all countries for a blank query', () => {
    expect(searchIds('  ')).toHaveLength(197);
  });

  test('sorts accented names with their unaccented letters', () => {
    const ids = searchIds('');

    expect(ids.slice(ids.indexOf('CRI'), ids.indexOf('HRV') + 1)).toEqual(['CRI', 'CIV', 'HRV']);
  });

  test('returns nothing for an unknown name', () => {
    expect(searchIds('Atlantis')).toEqual([]);
  });

  test('keeps a country in the results at every keystroke of its name', () => {
    fc.assert(
      fc.property(fc.constantFrom(...countries), fc.nat(32), (country, length) => {
        expect(searchIds(country.name.slice(0, length))).toContain(country.id);
      }),
    );
  });

  test('returns each country at most once for any text', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string({ maxLength: 3 }), fc.string({ unit: 'binary' })), (query) => {
        const ids = searchIds(query);

        expect(new Set(ids).size).toBe(ids.length);
      }),
    );
  });
});
