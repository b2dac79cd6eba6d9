import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Legend } from '@/src/components/stats/Legend';
import { AppText } from '@/src/components/text/AppText';
import {
  getActivityLevel,
  type CalendarDay,
  type ActivityLevel,
  type CalendarMonth,
} from '@/src/features/progress/calendarMonth';
import type { ColorToken, TextColorToken } from '@/src/theme/palettes';
import { useTheme } from '@/src/theme/ThemeProvider';

import { useStyles } from './ProgressScreen-styles';

/** Two digits at a larger scale do not fit a seventh of a narrow card. */
const MAX_DAY_FONT_SCALE = 1.5;

const DAY_COLORS: Record<ActivityLevel, { fill: ColorToken; text: TextColorToken }> = {
  none: { fill: 'background', text: 'textMuted' },
  belowGoal: { fill: 'masteryStarted', text: 'textHeading' },
  goalReached: { fill: 'primary', text: 'textOnFill' },
};

const LEGEND_LEVELS = ['belowGoal', 'goalReached'] as const;

interface DayOptions {
  monthName: string;
  /** Local date as `YYYY-MM-DD`. */
  today: string;
  goalAnswerCount: number;
}

interface ActivityGridProps extends DayOptions {
  weeks: CalendarMonth['weeks'];
}

export function ActivityGrid({ weeks, ...dayOptions }: ActivityGridProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const legendEntries = LEGEND_LEVELS.map((level) => ({
    color: DAY_COLORS[level].fill,
    label: t(`progress.activity.level.${level}`, { goal: dayOptions.goalAnswerCount }),
  }));

  return (
    <>
      <View style={styles.calendar}>
        <View aria-hidden style={styles.week}>
          {t('progress.activity.weekdays', { returnObjects: true }).map((initial, weekday) => (
            <AppText key={weekday} variant="caption" align="center" style={styles.rowFill}>
              {initial}
            </AppText>
          ))}
        </View>
        {weeks.map((week, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {week.map((day, weekday) => (
              <View key={weekday} style={styles.rowFill}>
                {day && <DayCell day={day} {...dayOptions} />}
              </View>
            ))}
          </View>
        ))}
      </View>
      <Legend entries={legendEntries} />
    </>
  );
}

/** Screen readers skip a day without answers. */
function DayCell({
  day,
  monthName,
  today,
  goalAnswerCount,
}: DayOptions & { day: CalendarDay }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { date, dayOfMonth, answerCount } = day;
  const { fill, text } = DAY_COLORS[getActivityLevel(answerCount, goalAnswerCount)];
  const borderColor = date === today ? colors.textHeading : colors[fill];

  return (
    <View
      accessible
      aria-hidden={answerCount === 0}
      aria-label={t('progress.activity.day', { monthName, dayOfMonth, count: answerCount })}
      style={[styles.day, { backgroundColor: colors[fill], borderColor }]}
    >
      <AppText
        variant={answerCount === 0 ? 'caption' : 'captionStrong'}
        color={text}
        align="center"
        maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
      >
        {dayOfMonth}
      </AppText>
    </View>
  );
}
