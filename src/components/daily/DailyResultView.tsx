import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/src/components/button/Button';
import { Icon } from '@/src/components/icon/Icon';
import { AppText } from '@/src/components/text/AppText';
import { useShareText } from '@/src/hooks/useShareText';
import { defineStyles } from '@/src/theme/defineStyles';
import type { DailyResult } from '@/src/types/progress';

/** Shows a finished daily quiz's score, and shares it without naming a country. */
export function DailyResultView({ result }: { result: DailyResult }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const shareText = useShareText();
  const { date, score, total, results } = result;

  function shareResult(): void {
    const marks = results
      .map((correct) => t(correct ? 'daily.correctMark' : 'daily.wrongMark'))
      .join('');
    shareText(t('daily.shareMessage', { date, score, total, marks }));
  }

  return (
    <>
      <AppText variant="title" align="center">
        {t('daily.score', { score, total })}
      </AppText>
      <View style={styles.marks}>
        {results.map((correct, index) => (
          <View key={index} style={[styles.mark, correct ? styles.correct : styles.wrong]}>
            <Icon name={correct ? 'checkmark' : 'close'} size={16} color="textOnFill" />
          </View>
        ))}
      </View>
      <Button
        label={t('daily.share')}
        icon="share-outline"
        variant="secondary"
        onPress={shareResult}
      />
    </>
  );
}

const useStyles = defineStyles(({ colors, radius, spacing }) => ({
  marks: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.xs,
    marginBottom: spacing.sm,
  },
  mark: {
    flex: 1,
    maxWidth: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
  },
  correct: { backgroundColor: colors.primary },
  wrong: { backgroundColor: colors.error },
}));
