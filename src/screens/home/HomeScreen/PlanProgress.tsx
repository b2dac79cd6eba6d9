import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '@/src/components/stats/ProgressBar';
import { AppText } from '@/src/components/text/AppText';
import { getCountry } from '@/src/data/countries';
import { countMasteredCountries } from '@/src/features/review/mastery';
import type { Learner } from '@/src/types/learner';

import { useStyles } from './HomeScreen-styles';

export function PlanProgress({ learner }: { learner: Learner }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { goal, targetCountryIds } = learner.plan;
  const score = countMasteredCountries(
    learner.progress.items,
    targetCountryIds,
    learner.unlockedSkills,
  );
  const total = targetCountryIds.length;
  const { continent } = getCountry(targetCountryIds[0]);

  return (
    <View style={styles.planProgress}>
      <ProgressBar
        progress={score / total}
        label={t('home.planProgress.label')}
        style={styles.planProgressBar}
      />
      <AppText variant="caption">
        {t(`home.planProgress.${goal}`, { score, total, continent })}
      </AppText>
    </View>
  );
}
