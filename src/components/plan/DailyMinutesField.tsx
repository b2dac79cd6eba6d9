import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionCard } from '@/src/components/selection/OptionCard';
import { RadioGroup } from '@/src/components/selection/RadioGroup';
import { QUESTIONS_PER_MINUTE } from '@/src/features/coaching/coachingUsage';
import { DAILY_MINUTES } from '@/src/types/plan';

import type { PlanFieldProps } from './types';

const PACE_ICONS = { 5: 'walk', 10: 'bicycle', 15: 'rocket' } as const;

export function DailyMinutesField({ draft, onChange }: PlanFieldProps): ReactElement {
  const { t } = useTranslation();

  return (
    <RadioGroup label={t('plan.minutes.label')}>
      {DAILY_MINUTES.map((minutes) => (
        <OptionCard
          key={minutes}
          icon={PACE_ICONS[minutes]}
          title={t('plan.minutes.title', { minutes })}
          subtitle={t('plan.minutes.subtitle', {
            pace: t(`plan.minutes.pace.${minutes}`),
            questions: minutes * QUESTIONS_PER_MINUTE,
          })}
          selected={minutes === draft.dailyMinutes}
          onPress={() => onChange({ ...draft, dailyMinutes: minutes })}
        />
      ))}
    </RadioGroup>
  );
}
