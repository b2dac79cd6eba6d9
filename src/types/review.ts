export const SKILLS = ['countryToCapital', 'capitalToCountry', 'flag', 'map'] as const;

export type Skill = (typeof SKILLS)[number];
