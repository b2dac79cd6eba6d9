import { useMemo } from 'react';

import { getMasteryLevels, type MasteryLevels } from '@/src/features/progress/masteryLevels';
import { MASTERY_COLORS } from '@/src/theme/masteryColors';
import { useTheme } from '@/src/theme/ThemeProvider';
import type { MapFills } from '@/src/types/map';

import { useLearner } from './useLearner';

interface Mastery {
  levels: MasteryLevels;
  /** Map colors of the countries that are no longer new. */
  fills: MapFills;
}

export function useMastery(): Mastery {
  const { colors } = useTheme();
  const { progress, unlockedSkills } = useLearner();

  return useMemo(() => {
    const levels = getMasteryLevels(progress.items, unlockedSkills);
    const fills = Object.fromEntries(
      Object.entries(levels)
        .filter(([, level]) => level !== 'new')
        .map(([countryId, level]) => [countryId, colors[MASTERY_COLORS[level]]]),
    );
    return { levels, fills };
  }, [progress.items, unlockedSkills, colors]);
}
