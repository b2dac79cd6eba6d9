import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/src/components/card/Card';
import { ChipGroup } from '@/src/components/selection/ChipGroup';
import { OptionCard } from '@/src/components/selection/OptionCard';
import { RadioGroup } from '@/src/components/selection/RadioGroup';
import { SectionLabel } from '@/src/components/text/SectionLabel';
import { countries } from '@/src/data/countries';
import { CONTINENTS } from '@/src/types/country';
import { GOALS } from '@/src/types/plan';

import { DepartureDateRow } from './DepartureDateRow';
import { TripCountriesRow } from './TripCountriesRow';
import type { PlanFieldProps } from './types';

const GOAL_ICONS = { all: 'earth', continent: 'map', trip: 'airplane' } as const;
const CONTINENT_OPTIONS = CONTINENTS.map((continent) => ({ value: continent, label: continent }));

export function GoalField({ draft, onChange }: PlanFieldProps): ReactElement {
  const { t } = useTranslation();

  return (
    <RadioGroup label={t('plan.goal.label')}>
      {GOALS.map((goal) => (
        <Fragment key={goal}>
          <OptionCard
            icon={GOAL_ICONS[goal]}
            title={t(`plan.goal.${goal}.title`)}
            subtitle={t(`plan.goal.${goal}.subtitle`, { total: countries.length })}
            selected={goal === draft.goal}
            onPress={() => onChange({ ...draft, goal })}
          />
          {goal === draft.goal && <GoalDetails draft={draft} onChange={onChange} />}
        </Fragment>
      ))}
    </RadioGroup>
  );
}

function GoalDetails({ draft, onChange }: PlanFieldProps): ReactElement | null {
  const { t } = useTranslation();

  switch (draft.goal) {
    case 'all':
      return null;
    case 'continent':
      return (
        <Card>
          <SectionLabel>{t('plan.continent')}</SectionLabel>
          <ChipGroup
            label={t('plan.continent')}
            options={CONTINENT_OPTIONS}
            value={draft.continent}
            onChange={(continent) => onChange({ ...draft, continent })}
          />
        </Card>
      );
    case 'trip':
      return (
        <Card>
          <TripCountriesRow
            countryIds={draft.tripCountryIds}
            onChange={(tripCountryIds) => onChange({ ...draft, tripCountryIds })}
          />
          <DepartureDateRow
            date={draft.departureDate}
            onChange={(departureDate) => onChange({ ...draft, departureDate })}
          />
        </Card>
      );
  }
}
