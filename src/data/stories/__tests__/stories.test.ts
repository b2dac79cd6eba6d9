import { countries } from '@/src/data/countries';
import { getStory } from '@/src/data/stories';
import africa from '@/src/data/stories/africa.json';
import asia from '@/src/data/stories/asia.json';
import europe from '@/src/data/stories/europe.json';
import northAmerica from '@/src/data/stories/north-america.json';
import oceania from '@/src/data/stories/oceania.json';
import southAmerica from '@/src/data/stories/south-america.json';
import { CONTINENTS, type AtlasStory, type Continent } from '@/src/types/country';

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
  it('returns the matching story for every country', () => {
    const countryIds = countries.map((country) => country.id);

    expect(countryIds.map((countryId) => getStory(countryId).countryId)).toEqual(countryIds);
  });

  it('throws an error that names an unknown countryId', () => {
    expect(() => getStory('ZZZ')).toThrow('ZZZ');
  });
});

describe('story files', () => {
  it('contain 197 stories', () => {
    expect(stories).toHaveLength(197);
  });

  it.each(CONTINENTS)('list the countries of %s in id order', (continent) => {
    const expectedIds = countries
      .filter((country) => country.continent === continent)
      .map((country) => country.id)
      .sort();

    expect(storiesByContinent[continent].map((story) => story.countryId)).toEqual(expectedIds);
  });

  it.each(['landmarks', 'food'] as const)('have 3 entries in every %s section', (section) => {
    expect(stories.filter((story) => story[section].length !== 3)).toEqual([]);
  });

  it('name every landmark and dish', () => {
    expect(entries.filter((entry) => entry.name.trim() === '')).toEqual([]);
  });

  it('have 60 to 100 words in every culture section', () => {
    expect(cultureTexts.filter((text) => countWords(text) < 60 || countWords(text) > 100)).toEqual(
      [],
    );
  });

  it('have 15 to 35 words in every blurb', () => {
    expect(blurbs.filter((blurb) => countWords(blurb) < 15 || countWords(blurb) > 35)).toEqual([]);
  });

  it('use no sentence twice', () => {
    const sentences = texts.flatMap((text) => text.split(/(?<=[.!?]"?)(?<!\bSt\.)\s+/));

    expect(sentences.filter((sentence, index) => sentences.indexOf(sentence) !== index)).toEqual(
      [],
    );
  });

  it('use no brochure adjective', () => {
    expect(texts.filter((text) => BROCHURE_ADJECTIVE_PATTERN.test(text))).toEqual([]);
  });
});
