import { getCountry } from '@/src/data/countries';
import { shuffleArray, type Random } from '@/src/features/random/random';
import type { Skill, Topic } from '@/src/types/review';

import { getAreaCountryIds } from './areas';

const CHOICE_COUNT = 4;

type CountryPair = readonly [string, string];

const CAPITAL_CONFLICTS: CountryPair[] = [
  // Both claim Jerusalem.
  ['ISR', 'PSE'],
  // Ciudad de la Paz reads like La Paz, Bolivia's seat of government.
  ['BOL', 'GNQ'],
];

const FLAG_CONFLICTS: CountryPair[] = [
  ['TCD', 'ROU'],
  ['IDN', 'MCO'],
];

/** Pairs that never share a question, because it would have two defensible answers. */
const CONFLICTS: Record<Skill, CountryPair[]> = {
  countryToCapital: CAPITAL_CONFLICTS,
  capitalToCountry: CAPITAL_CONFLICTS,
  flag: FLAG_CONFLICTS,
  map: [],
};

export function isConflicting({ countryId, skill }: Topic, otherId: string): boolean {
  return CONFLICTS[skill].some((pair) => pair.includes(countryId) && pair.includes(otherId));
}

/** Whether the topic shows a flag that only its choices tell apart from another country's. */
export function hasLookalikeFlag({ countryId, skill }: Topic): boolean {
  return skill === 'flag' && FLAG_CONFLICTS.flat().includes(countryId);
}

export function isValidDistractor({ countryId, skill }: Topic, candidateId: string): boolean {
  return (
    candidateId !== countryId &&
    getCountry(candidateId).continent === getCountry(countryId).continent &&
    !isConflicting({ countryId, skill }, candidateId)
  );
}

/** Returns the topic's country and three distractors, shuffled. Valid `preferredIds` are used first. */
export function pickChoiceIds(
  { countryId, skill }: Topic,
  preferredIds: readonly string[],
  random: Random,
): string[] {
  const { continent, region } = getCountry(countryId);
  // A highlighted map shows the region, which rules out distractors from elsewhere.
  const regionIds = skill === 'map' ? getAreaCountryIds({ type: 'region', name: region }) : [];
  const candidateIds = [
    ...preferredIds,
    ...shuffleArray(regionIds, random),
    ...shuffleArray(getAreaCountryIds({ type: 'continent', name: continent }), random),
  ];
  const choiceIds = [countryId];
  for (const candidateId of candidateIds) {
    if (choiceIds.length === CHOICE_COUNT) break;
    if (choiceIds.every((id) => isValidDistractor({ countryId: id, skill }, candidateId))) {
      choiceIds.push(candidateId);
    }
  }
  return shuffleArray(choiceIds, random);
}
