import type { TFunction } from 'i18next';

import { getCountry } from '@/src/data/countries';
import type { Plan } from '@/src/types/plan';

export function describeGoal({ goal, targetCountryIds }: Plan, t: TFunction): string {
  switch (goal) {
    case 'all':
      return t('plan.goal.all.title');
    case 'continent':
      return getCountry(targetCountryIds[0]).continent;
    case 'trip':
      return t('plan.summary.trip', { count: targetCountryIds.length });
  }
}
