import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subMonths } from 'date-fns/subMonths';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/src/components/button/IconButton';
import { Card } from '@/src/components/card/Card';
import { AppText } from '@/src/components/text/AppText';
import { SectionLabel } from '@/src/components/text/SectionLabel';
import { QUESTIONS_PER_MINUTE } from '@/src/features/coaching/coachingUsage';
import { countEarlierMonths, getCalendarMonth } from '@/src/features/progress/calendarMonth';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import type { Progress } from '@/src/types/progress';

import { ActivityGrid } from './ActivityGrid';
import { useStyles } from './ProgressScreen-styles';

interface ActivityCardProps {
  activity: Progress['activity'];
  /** Local date as `YYYY-MM-DD`. */
  today: string;
  dailyMinutes: number;
}

export const ActivityCard = memo(function ActivityCard({
  activity,
  today,
  dailyMinutes,
}: ActivityCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useScreenLayout();
  const [monthsAgo, setMonthsAgo] = useState(0);
  const currentMonth = startOfMonth(parseISO(today));
  const month = subMonths(currentMonth, monthsAgo);
  const { weeks, activeDayCount, answerCount } = getCalendarMonth(activity, month);
  const answers = t('progress.activity.answers', { count: answerCount });

  return (
    <Card style={styles.columnCard}>
      <SectionLabel>{t('progress.activity.title')}</SectionLabel>
      <View style={styles.monthHeader}>
        <View accessible aria-live="polite" style={isLargeText ? styles.fullWidth : styles.rowFill}>
          <AppText variant="cardTitle">{t('progress.activity.month', { date: month })}</AppText>
          <AppText variant="caption">
            {t('progress.activity.summary', { answers, count: activeDayCount })}
          </AppText>
        </View>
        <IconButton
          icon="chevron-back"
          label={t('progress.activity.previousMonth')}
          disabled={monthsAgo >= countEarlierMonths(activity, currentMonth)}
          onPress={() => setMonthsAgo(monthsAgo + 1)}
        />
        <IconButton
          icon="chevron-forward"
          label={t('progress.activity.nextMonth')}
          disabled={monthsAgo === 0}
          onPress={() => setMonthsAgo(monthsAgo - 1)}
        />
      </View>
      <ActivityGrid
        weeks={weeks}
        monthName={t('progress.activity.monthName', { date: month })}
        today={today}
        goalAnswerCount={dailyMinutes * QUESTIONS_PER_MINUTE}
      />
    </Card>
  );
});
