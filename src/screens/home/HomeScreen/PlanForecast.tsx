import { addDays } from 'date-fns/addDays';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/src/components/text/AppText';
import { getForecast, MAX_FORECAST_YEARS } from '@/src/features/forecast/forecast';
import type { Learner } from '@/src/types/learner';

/** A later estimate is off by weeks, so it shows only the month. */
const MAX_EXACT_DATE_DAYS = 60;

export function PlanForecast({ learner }: { learner: Learner }): ReactElement {
  const { t, i18n } = useTranslation();
  const forecast = useMemo(() => getForecast(learner), [learner]);

  function formatEstimate(daysToMastery: number): string {
    if (daysToMastery === 0) return t('forecast.estimateToday');
    const date = addDays(learner.now, daysToMastery).toLocaleDateString(
      i18n.language,
      daysToMastery <= MAX_EXACT_DATE_DAYS
        ? { month: 'long', day: 'numeric' }
        : { month: 'long', year: 'numeric' },
    );
    return t('forecast.estimate', { date });
  }

  function formatForecast(): string {
    switch (forecast.type) {
      case 'estimate':
        return formatEstimate(forecast.daysToMastery);
      case 'outOfRange':
        return t('forecast.outOfRange', { years: MAX_FORECAST_YEARS });
      case 'mastered':
        return t('forecast.mastered');
      case 'departureDay':
        return t('forecast.departureDay');
      case 'countdown': {
        const { verdict, daysLeft, dailyMinutes } = forecast;
        return t('forecast.countdown', {
          count: daysLeft,
          verdict: t(`forecast.verdict.${verdict}`, { dailyMinutes }),
        });
      }
    }
  }

  return <AppText variant="caption">{formatForecast()}</AppText>;
}
