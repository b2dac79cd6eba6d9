import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/src/components/card/Card';
import { ProgressBar } from '@/src/components/stats/ProgressBar';
import { SectionLabel } from '@/src/components/text/SectionLabel';
import { getModeScores } from '@/src/features/progress/modeScores';
import { formatPercent, getRatio } from '@/src/features/progress/scores';
import type { Progress, Score } from '@/src/types/progress';

import { BarRow } from './BarRow';
import { useStyles } from './ProgressScreen-styles';

export const ModeAccuracyCard = memo(function ModeAccuracyCard({
  totals,
}: Pick<Progress, 'totals'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Card style={styles.columnCard}>
      <SectionLabel>{t('progress.modes.title')}</SectionLabel>
      <View style={styles.cardBody}>
        {getModeScores(totals).map(({ mode, ...score }) => (
          <ModeRow key={mode} name={t(`mode.${mode}`)} score={score} />
        ))}
      </View>
    </Card>
  );
});

function ModeRow({ name, score }: { name: string; score: Score }): ReactElement {
  const { t } = useTranslation();
  const isPlayed = score.total > 0;
  const percent = formatPercent(score);
  const label = isPlayed
    ? t('progress.modes.row', { name, percent, ...score })
    : t('progress.modes.unplayedRow', { name });

  return (
    <View accessible aria-label={label}>
      <BarRow label={name} value={isPlayed ? percent : t('progress.noValue')}>
        <ProgressBar progress={getRatio(score)} label={name} />
      </BarRow>
    </View>
  );
}
