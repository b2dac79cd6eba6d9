import fc from 'fast-check';

import { countries } from '@/src/data/countries';

import { findCorrectSpelling, findCountryIdByAnswer, gradeTypedAnswer } from '../typedAnswer';

const anyCountry = fc.constantFrom(...countries);

describe('gradeTypedAnswer for a capital', () => {
  test.each([
    ['  bogota ', 'COL'],
    ['Washington DC', 'USA'],
    ['st johns', 'ATG'],
    ['N’Djamena', 'TCD'],
    ['Kiev', 'UKR'],
    ['Ulan Bator', 'MNG'],
    ['La Paz', 'BOL'],
    ['Cape Town', 'ZAF'],
    ['Bloemfontein', 'ZAF'],
    ['Lobamba', 'SWZ'],
    ['Colombo', 'LKA'],
    ['East Jerusalem', 'PSE'],
  ])('"%s" is correct for %s', (text, countryId) => {
    expect(gradeTypedAnswer(text, countryId, 'countryToCapital')).toBe('correct');
  });

  test.each([
    ['Canbera', 'AUS'],
    ['Prais', 'FRA'],
    ['Talin', 'EST'],
    ['Ougadugou', 'BFA'],
  ])('"%s" is misspelled for %s', (text, countryId) => {
    expect(gradeTypedAnswer(text, countryId, 'countryToCapital')).toBe('misspelled');
  });

  test.each([
    ['Kingston', 'VCT'],
    ['Kingstown', 'JAM'],
    ['Kingstn', 'VCT'],
    ['Sydney', 'AUS'],
    ['Malabo', 'GNQ'],
    ['El Salvador', 'SLV'],
    ['Pxrxs', 'FRA'],
    ['', 'FRA'],
    ['?!', 'FRA'],
  ])('"%s" is wrong for %s', (text, countryId) => {
    expect(gradeTypedAnswer(text, countryId, 'countryToCapital')).toBe('wrong');
  });

  test('accepts every listed capital in uppercase', () => {
    const rejectedCapitals = countries.flatMap(({ id, capital, alternativeCapitals }) =>
      [capital, ...alternativeCapitals].filter(
        (text) => gradeTypedAnswer(text.toUpperCase(), id, 'countryToCapital') !== 'correct',
      ),
    );

    expect(rejectedCapitals).toEqual([]);
  });

  test('accepts a capital for no other country', () => {
    fc.assert(
      fc.property(anyCountry, (country) => {
        const acceptingCountries = countries.filter(
          ({ id }) => gradeTypedAnswer(country.capital, id, 'countryToCapital') !== 'wrong',
        );

        expect(acceptingCountries).toEqual([country]);
      }),
    );
  });
});

describe('gradeTypedAnswer for a country name', () => {
  test.each([
    ['the netherlands', 'NLD'],
    ['Ivory Coast', 'CIV'],
    ['U.K.', 'GBR'],
    ['Nauru', 'NRU'],
    ['Bosnia-Herzegovina', 'BIH'],
    ['St Kitts & Nevis', 'KNA'],
    ['St Vincent and Grenadines', 'VCT'],
    ['Democratic Republic of Congo', 'COD'],
  ])('"%s" is correct for %s', (text, countryId) => {
    expect(gradeTypedAnswer(text, countryId, 'flag')).toBe('correct');
  });

  test.each([
    ['Columbia', 'COL'],
    ['Morroco', 'MAR'],
    ['Irak', 'IRQ'],
  ])('"%s" is misspelled for %s', (text, countryId) => {
    expect(gradeTypedAnswer(text, countryId, 'flag')).toBe('misspelled');
  });

  test.each([
    ['Iran', 'IRQ'],
    ['Irak', 'IRN'],
    ['Niger', 'NGA'],
    ['Austria', 'AUS'],
    ['Icelnd', 'IRL'],
    ['US', 'GBR'],
    ['Korea', 'KOR'],
    ['Swaziland', 'SWZ'],
    ['Tunis', 'TUN'],
  ])('"%s" is wrong for %s', (text, countryId) => {
    expect(gradeTypedAnswer(text, countryId, 'capitalToCountry')).toBe('wrong');
  });

  test('accepts every listed name', () => {
    const rejectedNames = countries.flatMap(({ id, name, alternativeNames }) =>
      [name, ...alternativeNames].filter(
        (text) => gradeTypedAnswer(text, id, 'flag') !== 'correct',
      ),
    );

    expect(rejectedNames).toEqual([]);
  });

  test('accepts a name for no other country', () => {
    fc.assert(
      fc.property(anyCountry, (country) => {
        const names = [country.name, ...country.alternativeNames];
        const acceptingCountries = countries.filter(({ id }) =>
          names.some((text) => gradeTypedAnswer(text, id, 'flag') !== 'wrong'),
        );

        expect(acceptingCountries).toEqual([country]);
      }),
    );
  });

  test('accepts any two adjacent letters transposed', () => {
    fc.assert(
      fc.property(anyCountry, fc.nat(), ({ id, name }, offset) => {
        const index = offset % (name.length - 1);
        const text = name.slice(0, index) + name[index + 1] + name[index] + name.slice(index + 2);

        expect(gradeTypedAnswer(text, id, 'flag')).not.toBe('wrong');
      }),
    );
  });
});

describe('findCountryIdByAnswer', () => {
  test.each([
    ['kingston', 'countryToCapital', 'JAM'],
    ['Welington', 'countryToCapital', 'NZL'],
    ['Ivory Coast', 'flag', 'CIV'],
    ['Paris', 'flag', null],
    ['Sydney', 'countryToCapital', null],
    ['', 'flag', null],
  ] as const)('"%s" in a %s question is %s', (text, skill, expectedId) => {
    expect(findCountryIdByAnswer(text, skill)).toBe(expectedId);
  });
});

test.each([
  ['Pretorea', 'Pretoria', 'ZAF', 'countryToCapital'],
  ['Cape Twon', 'Cape Town', 'ZAF', 'countryToCapital'],
  ['Ivory Cost', 'Ivory Coast', 'CIV', 'flag'],
  ['St Lusia', 'Saint Lucia', 'LCA', 'flag'],
])('findCorrectSpelling corrects "%s" to "%s"', (text, expectedSpelling, countryId, skill) => {
  expect(findCorrectSpelling(text, countryId, skill)).toBe(expectedSpelling);
});
