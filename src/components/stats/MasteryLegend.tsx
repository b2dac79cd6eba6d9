import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MASTERY_LEVELS, type MasteryLevel } from '@/src/features/review/mastery';
import { MASTERY_COLORS } from '@/src/theme/masteryColors';

import { Legend } from './Legend';

interface MasteryLegendProps {
  levels?: readonly MasteryLevel[];
}

export function MasteryLegend({ levels = MASTERY_LEVELS }: MasteryLegendProps): ReactElement {
  const { t } = useTranslation();
  const entries = levels.map((level) => ({
    color: MASTERY_COLORS[level],
    label: t(`progress.mastery.level.${level}`),
  }));

  return <Legend entries={entries} />;
}
