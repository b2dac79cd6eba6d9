import { countries } from '@/src/data/countries';
import { CONTINENTS, type AtlasStory, type Continent } from '@/src/types/country';

import { getStory } from '..';
import africa from '../africa.json';
import asia from '../asia.json';
import europe from '../europe.json';
import northAmerica from '../north-america.json';
import oceania from '../oceania.json';
import southAmerica from '../south-america.json';

const BROCHURE_ADJECTIVE_PATTERN =
  /\b(beloved|breathtaking|bustling|charming|delicious|exotic|iconic|majestic|mouthwatering|must-see|picturesque|pristine|spectacular|stunning|unforgettable|vibrant)\b/i;

const storiesByContinent: Record<Continent, AtlasStory[]> = {
  Africa: africa,
  Asia: asia,
  Europe: europe,
  'North America': northAmerica,
  Oceania: oceania,
  'South America': southAmerica,
};
const stories = Object.values(storiesByContinent).flat();
const entries = stories.flatMap((story) => [...story.landmarks, ...story.food]);
const cultureTexts = stories.map((story) => story.culture);
const blurbs = entries.map((entry) => entry.blurb);
const texts = [...cultureTexts, ...blurbs];

function countWords(text: string) {
  return text.trim().split(/\s+/).length;
}

describe('getStory', () => {
  test('returns the matching story for every country', () => {
    const countryIds = countries.map((country) => country.id);

    expect(countryIds.map((countryId) => getStory(countryId).countryId)).toEqual(countryIds);
  });

  test('throws an error that names an unknown countryId', () => {
    expect(() => getStory('ZZZ')).toThrow('ZZZ');
  });
});

describe('story files', () => {
  test('contain 197 stories', () => {
    expect(stories).toHaveLength(197);
  });

  test.each(CONTINENTS)('list the countries of %s in id order', (continent) => {
    const expectedIds = countries
      .filter((country) => country.continent === continent)
      .map((country) => country.id)
      .sort();

    expect(storiesByContinent[continent].map((story) => story.countryId)).toEqual(expectedIds);
  });

  test.each(['landmarks', 'food'] as const)('have 3 entries in every %s section', (section) => {
    expect(stories.filter((story) => story[section].length !== 3)).toEqual([]);
  });

  test('name every landmark and dish', () => {
    expect(entries.filter((entry) => entry.name.trim() === '')).toEqual([]);
  });

  test('have 60 to 100 words in every culture section', () => {
    expect(cultureTexts.filter((text) => countWords(text) < 60 || countWords(text) > 100)).toEqual(
      [],
    );
  });

  test('have 15 to 35 words in every blurb', () => {
    expect(blurbs.filter((blurb) => countWords(blurb) < 15 || countWords(blurb) > 35)).toEqual([]);
  });

  test('use no sentence twice', () => {
    const sentences = texts.flatMap((text) => text.split(/(?<=[.!?]"?)(?<!\bSt\.)\s+/));

    expect(sentences.filter((sentence, index) => sentences.indexOf(sentence) !== index)).toEqual(
      [],
    );
  });

  test('use no brochure adjective', () => {
    expect(texts.filter((text) => BROCHURE_ADJECTIVE_PATTERN.test(text))).toEqual([]);
  });
});
