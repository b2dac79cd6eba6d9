import type { MasteryLevel } from '@/src/features/review/mastery';

import type { ColorToken } from './palettes';

export const MASTERY_COLORS: Record<MasteryLevel, ColorToken> = {
  new: 'mapLand',
  started: 'masteryStarted',
  learning: 'masteryLearning',
  mastered: 'masteryMastered',
};
