import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/src/components/card/Card';
import { Icon } from '@/src/components/icon/Icon';
import { StaticMap } from '@/src/components/map/StaticMap';
import { MasteryLegend } from '@/src/components/stats/MasteryLegend';
import { AppText } from '@/src/components/text/AppText';
import { countMasteryLevels, type MasteryLevels } from '@/src/features/progress/masteryLevels';
import type { MapFills } from '@/src/types/map';

import { useStyles } from './ProgressScreen-styles';

interface MasteryMapCardProps {
  levels: MasteryLevels;
  fills: MapFills;
}

export const MasteryMapCard = memo(function MasteryMapCard({
  levels,
  fills,
}: MasteryMapCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const counts = countMasteryLevels(levels, { type: 'world' });

  return (
    <Card
      aria-label={t('progress.mastery.openMap', counts)}
      onPress={() => navigation.navigate('MasteryMap', { area: { type: 'world' } })}
      style={[styles.columnCard, styles.cardBody]}
    >
      <View style={styles.row}>
        <AppText variant="cardTitle" style={styles.rowFill}>
          {t('progress.mastery.summary', counts)}
        </AppText>
        <Icon name="expand-outline" size={20} />
      </View>
      <StaticMap fills={fills} label={t('progress.mastery.mapLabel')} />
      <MasteryLegend />
    </Card>
  );
});
