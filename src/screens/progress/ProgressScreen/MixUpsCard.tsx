import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/src/components/card/Card';
import { Flag } from '@/src/components/flag/Flag';
import { ListRow } from '@/src/components/list/ListRow';
import { AppText } from '@/src/components/text/AppText';
import { SectionLabel } from '@/src/components/text/SectionLabel';
import { getCountry } from '@/src/data/countries';
import { getMixUpPairs, type MixUpPair } from '@/src/features/progress/mixUpPairs';
import type { Learner } from '@/src/types/learner';

import { useStyles } from './ProgressScreen-styles';

const MAX_PAIR_COUNT = 5;

export const MixUpsCard = memo(function MixUpsCard({
  progress,
  unlockedSkills,
}: Pick<Learner, 'progress' | 'unlockedSkills'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const pairs = getMixUpPairs(progress.mixUps, unlockedSkills);

  return (
    <Card style={styles.columnCard}>
      <SectionLabel>{t('progress.mixUps.title')}</SectionLabel>
      {pairs.slice(0, MAX_PAIR_COUNT).map((pair) => (
        <MixUpRow key={pair.countryIds.join()} {...pair} />
      ))}
      {pairs.length === 0 && <AppText color="textMuted">{t('progress.mixUps.empty')}</AppText>}
    </Card>
  );
});

function MixUpRow({ countryIds, count }: MixUpPair): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const [first, second] = countryIds.map((countryId) => getCountry(countryId).name);

  return (
    <ListRow
      title={t('progress.mixUps.pair', { first, second })}
      subtitle={t('progress.mixUps.count', { count })}
      left={
        <View style={styles.flagPair}>
          {countryIds.map((countryId) => (
            <Flag key={countryId} countryId={countryId} width={33} height={22} />
          ))}
        </View>
      }
      onPress={() => navigation.navigate('MixUp', { countryIds })}
    />
  );
}
