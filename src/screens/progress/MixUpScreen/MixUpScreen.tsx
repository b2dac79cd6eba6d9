import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/src/components/button/Button';
import { ScreenHeader } from '@/src/components/header/ScreenHeader';
import { Screen } from '@/src/components/layout/Screen';
import { LocatorMap } from '@/src/components/map/LocatorMap';
import { AppText } from '@/src/components/text/AppText';
import { findMixUpPair, getMixUpPairs } from '@/src/features/progress/mixUpPairs';
import { listTopics } from '@/src/features/review/topics';
import { useLearner } from '@/src/hooks/useLearner';
import { useOpenDestination } from '@/src/hooks/useOpenDestination';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import type { RootScreenProps } from '@/src/navigation/routes';

import { ComparisonCard } from './ComparisonCard';
import { useStyles } from './MixUpScreen-styles';

export function MixUpScreen({ navigation, route }: RootScreenProps<'MixUp'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useScreenLayout();
  const { progress, unlockedSkills } = useLearner();
  const openDestination = useOpenDestination();
  const { countryIds } = route.params;
  const topics = listTopics(countryIds, unlockedSkills);
  const pair = findMixUpPair(getMixUpPairs(progress.mixUps, unlockedSkills), countryIds);
  const subtitle = pair
    ? t('progress.mixUps.count', { count: pair.count })
    : t('progress.comparison.resolved');

  return (
    <Screen
      wide
      header={
        <ScreenHeader
          title={t('progress.comparison.title')}
          subtitle={subtitle}
          onBack={navigation.goBack}
        />
      }
      footer={
        <Button
          label={t('progress.comparison.practice')}
          onPress={() => openDestination({ type: 'session', request: { mode: 'drill', topics } })}
        />
      }
    >
      <View style={isLargeText ? styles.stackedCards : styles.cardRow}>
        <ComparisonCard countryId={countryIds[0]} color="primary" />
        <ComparisonCard countryId={countryIds[1]} color="accent" />
      </View>
      <View style={styles.map}>
        <LocatorMap countryIds={countryIds} showsNames />
      </View>
      {pair && (
        <AppText variant="caption" align="center">
          {t('progress.comparison.practiceHint', { questionCount: topics.length })}
        </AppText>
      )}
    </Screen>
  );
}
