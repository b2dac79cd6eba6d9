import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/src/components/button/Button';
import { Card } from '@/src/components/card/Card';
import { DailyResultView } from '@/src/components/daily/DailyResultView';
import { Dialog } from '@/src/components/dialog/Dialog';
import { Icon } from '@/src/components/icon/Icon';
import { IconTile } from '@/src/components/icon/IconTile';
import { AppText } from '@/src/components/text/AppText';
import { formatLocalDate } from '@/src/features/calendar/localDate';
import { getDailyResult, isDailyComplete } from '@/src/features/daily/dailyResults';
import { useOpenDestination } from '@/src/hooks/useOpenDestination';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import type { Learner } from '@/src/types/learner';

import { useStyles } from './HomeScreen-styles';

export function DailyCard({ learner }: { learner: Learner }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useScreenLayout();
  const openDestination = useOpenDestination();
  const [openedDate, setOpenedDate] = useState<string | null>(null);
  const result = getDailyResult(learner.progress.dailyResults, formatLocalDate(learner.now));
  const { date, score, total, results } = result;
  const closeResult = (): void => setOpenedDate(null);

  function openDailyQuiz(): void {
    if (isDailyComplete(result)) setOpenedDate(date);
    else openDestination({ type: 'session', request: { mode: 'daily' } });
  }

  function getHint(): string {
    if (isDailyComplete(result)) return t('daily.doneHint', { score, total });
    if (results.length > 0) {
      return t('daily.continueHint', { answeredCount: results.length, total });
    }
    return t('daily.hint', { total });
  }

  return (
    <>
      <Card onPress={openDailyQuiz} style={styles.row}>
        {!isLargeText && (
          <IconTile icon={isDailyComplete(result) ? 'checkmark-done' : 'calendar'} tone="accent" />
        )}
        <View style={styles.fill}>
          <AppText variant="cardTitle">{t('mode.daily')}</AppText>
          <AppText variant="caption">{getHint()}</AppText>
        </View>
        <Icon name="chevron-forward" size={18} />
      </Card>
      <Dialog visible={openedDate === date} title={t('mode.daily')} onDismiss={closeResult}>
        <DailyResultView result={result} />
        <Button label={t('common.close')} onPress={closeResult} />
        <AppText variant="caption" align="center">
          {t('daily.comeBack')}
        </AppText>
      </Dialog>
    </>
  );
}
