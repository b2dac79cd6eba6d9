import { useTranslation } from 'react-i18next';

import { getCountry } from '@/src/data/countries';
import { getNameInSentence } from '@/src/features/atlas/names';
import { areNeighbors, getCompassDirection } from '@/src/features/map/directions';
import { createPositionClue } from '@/src/features/map/positionClue';

interface MapText {
  /** Says where a country lies without naming it; no two countries have the same text. */
  describePosition: (countryId: string) => string;
  /** Says where `targetId` lies, seen from the wrongly chosen `chosenId`. */
  describeMiss: (chosenId: string, targetId: string) => string;
}

function getName(countryId: string): string {
  return getNameInSentence(getCountry(countryId));
}

function capitalizeSentence(sentence: string): string {
  return sentence.charAt(0).toUpperCase() + sentence.slice(1);
}

export function useMapText(): MapText {
  const { t } = useTranslation();

  function describeBorders(neighborIds: string[], neighborCount: number): string {
    if (neighborCount === 0) return t('map.position.noBorders');
    const names = neighborIds.map(getName);
    const neighbors =
      names.length === 1
        ? names[0]
        : t('map.position.list', { first: names.slice(0, -1).join(', '), last: names.at(-1) });
    return names.length === neighborCount
      ? t('map.position.allBorders', { neighbors })
      : t('map.position.someBorders', { neighbors, neighborCount });
  }

  function describePosition(countryId: string): string {
    const clue = createPositionClue(countryId);
    return t('map.position.sentence', {
      area: clue.area,
      direction: t(`map.direction.${clue.direction}`),
      reference: getName(clue.referenceId),
      borders: describeBorders(clue.neighborIds, clue.neighborCount),
    });
  }

  function describeMiss(chosenId: string, targetId: string): string {
    const key = areNeighbors(chosenId, targetId) ? 'map.miss.neighbor' : 'map.miss.distant';
    const direction = t(`map.direction.${getCompassDirection(chosenId, targetId)}`);
    return capitalizeSentence(t(key, { name: getName(targetId), direction }));
  }

  return { describePosition, describeMiss };
}
