import { getCountry } from '@/src/data/countries';
import type { AtlasStory, Continent } from '@/src/types/country';

// require() evaluates a file on its first call and caches it, so start-up loads no story.
const STORY_LOADERS: Record<Continent, () => AtlasStory[]> = {
  Africa: () => require('./africa.json'),
  Asia: () => require('./asia.json'),
  Europe: () => require('./europe.json'),
  'North America': () => require('./north-america.json'),
  Oceania: () => require('./oceania.json'),
  'South America': () => require('./south-america.json'),
};

export function getStory(countryId: string): AtlasStory {
  const { continent } = getCountry(countryId);
  const stories = STORY_LOADERS[continent]();
  const story = stories.find((candidate) => candidate.countryId === countryId);
  if (!story) {
    throw new Error(`The ${continent} story file has no entry with countryId ${countryId}`);
  }
  return story;
}
