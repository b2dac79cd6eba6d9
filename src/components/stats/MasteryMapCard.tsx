import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/src/components/card/Card';
import { Icon } from '@/src/components/icon/Icon';
import { StaticMap } from '@/src/components/map/StaticMap';
import { AppText } from '@/src/components/text/AppText';
import { countMasteryLevels, type MasteryLevels } from '@/src/features/progress/masteryLevels';
import { spacing } from '@/src/theme/tokens';
import type { MapFills } from '@/src/types/map';

import { MasteryLegend } from './MasteryLegend';

interface MasteryMapCardProps {
  levels: MasteryLevels;
  fills: MapFills;
}

export const MasteryMapCard = memo(function MasteryMapCard({
  levels,
  fills,
}: MasteryMapCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const counts = countMasteryLevels(levels, { type: 'world' });

  return (
    <Card
      aria-label={t('progress.mastery.openMap', counts)}
      onPress={() => navigation.navigate('MasteryMap', { area: { type: 'world' } })}
      style={styles.card}
    >
      <View style={styles.header}>
        <AppText variant="cardTitle" style={styles.title}>
          {t('progress.mastery.summary', counts)}
        </AppText>
        <Icon name="expand-outline" size={20} />
      </View>
      <StaticMap fills={fills} label={t('progress.mastery.mapLabel')} />
      <MasteryLegend />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-around' },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
