import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/src/components/button/Button';
import { ConfettiOverlay } from '@/src/components/confetti/ConfettiOverlay';
import { Columns } from '@/src/components/layout/Columns';
import { Screen } from '@/src/components/layout/Screen';
import { getRating } from '@/src/features/quiz/rating';
import { useOpenDestination } from '@/src/hooks/useOpenDestination';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import type { RootScreenProps } from '@/src/navigation/routes';

import { MissedList } from './MissedList';
import { ResultsOverview } from './ResultsOverview';
import { useStyles } from './ResultsScreen-styles';

export function ResultsScreen({ navigation, route }: RootScreenProps<'Results'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isTablet, isTwoColumn } = useScreenLayout();
  const openDestination = useOpenDestination();
  const { summary } = route.params;
  const { request, missedQuestions: questions, newAchievementIds } = summary;
  // What placement finds unknown stays new, so it is not reviewed.
  const hasMisses = questions.length > 0 && request.mode !== 'placement';
  const overview = <ResultsOverview summary={summary} />;

  const footer = (
    <View style={styles.actions}>
      <Button
        label={t('results.home')}
        variant={hasMisses || request.mode === 'placement' ? 'secondary' : 'primary'}
        onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
        style={styles.action}
      />
      {hasMisses && (
        <Button
          label={t('mode.misses')}
          onPress={() =>
            openDestination({ type: 'session', request: { mode: 'misses', questions } }, 'replace')
          }
          style={styles.action}
        />
      )}
    </View>
  );

  return (
    <>
      <Screen wide={hasMisses && isTwoColumn} footer={footer}>
        <View style={[styles.content, isTablet && styles.centered]}>
          {hasMisses ? (
            <Columns left={overview} right={<MissedList questions={questions} />} />
          ) : (
            overview
          )}
        </View>
      </Screen>
      {(newAchievementIds.length > 0 || getRating(summary) === 'perfect') && <ConfettiOverlay />}
    </>
  );
}
