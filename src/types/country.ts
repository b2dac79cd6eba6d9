export const CONTINENTS = [
  'Africa',
  'Asia',
  'Europe',
  'North America',
  'Oceania',
  'South America',
] as const;

export type Continent = (typeof CONTINENTS)[number];

export interface Point {
  x: number;
  y: number;
}

export type BoundingBox = readonly [minX: number, minY: number, maxX: number, maxY: number];

export interface Country {
  /** ISO 3166-1 alpha-3; `XKX` for Kosovo. */
  id: string;
  name: string;
  /** Other current names, accepted as typed answers and by search. */
  alternativeNames: string[];
  /** Former names and capitals, and parts such as "England"; accepted by search only. */
  formerNames: string[];
  /** Whether `name` takes "the" inside a sentence, as in "the Netherlands". */
  hasDefiniteArticle: boolean;
  capital: string;
  /** Other spellings and additional capitals, accepted as typed answers and by search. */
  alternativeCapitals: string[];
  capitalNote: string | null;
  /** Whether `capital` reveals `name`, as "Mexico City" does. */
  capitalRevealsName: boolean;
  capitalLat: number;
  capitalLon: number;
  /** The capital in world map coordinates. */
  capitalPoint: Point;
  continent: Continent;
  /** Set for a country that is counted in both Europe and Asia. */
  continentNote: string | null;
  region: string;
  population: number;
  areaKm2: number;
  languages: string[];
  currency: string;
  neighborIds: string[];
  /** Key of the flag's artwork in `src/data/flags.ts`: the lowercase ISO 3166-1 alpha-2 code. */
  flagAsset: string;
  /** Colors and design for screen readers; never names the country. */
  flagDescription: string;
  flagNote: string | null;
  /** SVG path in world map coordinates. */
  shapePath: string;
  bbox: BoundingBox;
  /** Whether the atlas entry is open without Pro. */
  free: boolean;
}

export type CountryGeometry = Pick<Country, 'shapePath' | 'bbox' | 'capitalPoint' | 'neighborIds'>;

export type CountryFacts = Omit<Country, keyof CountryGeometry>;

export interface Region {
  name: string;
  continent: Continent;
}

export interface StoryEntry {
  name: string;
  blurb: string;
}

export interface AtlasStory {
  countryId: string;
  culture: string;
  landmarks: StoryEntry[];
  food: StoryEntry[];
}
