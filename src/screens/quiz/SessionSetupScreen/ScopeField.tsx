import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AreaPicker } from '@/src/components/selection/AreaPicker';
import { OptionCard } from '@/src/components/selection/OptionCard';
import { RadioGroup } from '@/src/components/selection/RadioGroup';
import { SectionLabel } from '@/src/components/text/SectionLabel';
import type { Plan } from '@/src/types/plan';
import type { Scope } from '@/src/types/quiz';

interface ScopeFieldProps {
  scope: Scope;
  plan: Plan;
  weakSpotCount: number;
  onChange: (scope: Scope) => void;
}

export function ScopeField({
  scope,
  plan,
  weakSpotCount,
  onChange,
}: ScopeFieldProps): ReactElement {
  const { t } = useTranslation();
  const area = scope.type === 'plan' || scope.type === 'weakSpots' ? null : scope;

  return (
    <>
      <SectionLabel>{t('setup.scope.label')}</SectionLabel>
      <RadioGroup label={t('setup.scope.label')}>
        <OptionCard
          icon="earth"
          title={t('setup.scope.area')}
          subtitle={t('setup.scope.areaHint')}
          selected={area !== null}
          onPress={() => onChange(area ?? { type: 'world' })}
        />
        {area && <AreaPicker value={area} onChange={onChange} />}
        <OptionCard
          icon="compass"
          title={t('setup.scope.plan')}
          subtitle={t('setup.scope.planHint', { count: plan.targetCountryIds.length })}
          selected={scope.type === 'plan'}
          onPress={() => onChange({ type: 'plan' })}
        />
        <OptionCard
          icon="barbell"
          title={t('setup.scope.weakSpots')}
          subtitle={
            weakSpotCount === 0
              ? t('setup.scope.noWeakSpots')
              : t('setup.scope.weakSpotsHint', { count: weakSpotCount })
          }
          selected={scope.type === 'weakSpots'}
          disabled={weakSpotCount === 0}
          onPress={() => onChange({ type: 'weakSpots' })}
        />
      </RadioGroup>
    </>
  );
}
