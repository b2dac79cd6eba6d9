import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppPressable } from '@/src/components/button/AppPressable';
import { Card } from '@/src/components/card/Card';
import { Icon } from '@/src/components/icon/Icon';
import { MasteryLegend } from '@/src/components/stats/MasteryLegend';
import { SectionLabel } from '@/src/components/text/SectionLabel';
import {
  countMasteryLevels,
  type MasteryCounts,
  type MasteryLevels,
} from '@/src/features/progress/masteryLevels';
import type { MasteryLevel } from '@/src/features/review/mastery';
import { MASTERY_COLORS } from '@/src/theme/masteryColors';
import { useTheme } from '@/src/theme/ThemeProvider';
import { CONTINENTS, type Continent } from '@/src/types/country';
import type { AreaScope } from '@/src/types/quiz';

import { BarRow } from './BarRow';
import { useStyles } from './ProgressScreen-styles';

const SEGMENT_LEVELS: MasteryLevel[] = ['mastered', 'learning', 'started'];

export const ContinentsCard = memo(function ContinentsCard({
  levels,
}: {
  levels: MasteryLevels;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Card style={styles.columnCard}>
      <SectionLabel>{t('progress.continents.title')}</SectionLabel>
      <View style={styles.cardBody}>
        {CONTINENTS.map((name) => (
          <ContinentRow key={name} name={name} levels={levels} />
        ))}
      </View>
      <MasteryLegend levels={SEGMENT_LEVELS} />
    </Card>
  );
});

function ContinentRow({ name, levels }: { name: Continent; levels: MasteryLevels }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const area: AreaScope = { type: 'continent', name };
  const counts = countMasteryLevels(levels, area);
  const value = t('progress.fraction', { score: counts.mastered, total: counts.total });

  return (
    <AppPressable
      aria-label={t('progress.continents.row', { name, ...counts })}
      onPress={() => navigation.navigate('MasteryMap', { area })}
      style={[styles.row, styles.continentButton]}
    >
      <View style={styles.rowFill}>
        <BarRow label={name} value={value}>
          <MasteryBar counts={counts} />
        </BarRow>
      </View>
      <Icon name="chevron-forward" size={18} />
    </AppPressable>
  );
}

function MasteryBar({ counts }: { counts: MasteryCounts }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={styles.masteryBar}>
      {SEGMENT_LEVELS.map((level) => (
        <View
          key={level}
          style={{
            width: `${(100 * counts[level]) / counts.total}%`,
            backgroundColor: colors[MASTERY_COLORS[level]],
          }}
        />
      ))}
    </View>
  );
}
