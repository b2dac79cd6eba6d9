import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AtlasButton } from '@/src/components/atlas/AtlasButton';
import { IconButton } from '@/src/components/button/IconButton';
import { Flag } from '@/src/components/flag/Flag';
import { SkillMasteryList } from '@/src/components/stats/SkillMasteryList';
import { AppText } from '@/src/components/text/AppText';
import { getCountry } from '@/src/data/countries';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';

import { useStyles } from './MasteryMapScreen-styles';

interface CountryDetailsProps {
  countryId: string;
  onClose: () => void;
}

export function CountryDetails({ countryId, onClose }: CountryDetailsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useScreenLayout();
  const { name, capital } = getCountry(countryId);

  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.details}>
        <View style={styles.detailsHeader}>
          {!isLargeText && <Flag countryId={countryId} width={54} height={36} />}
          <View style={styles.fill}>
            <AppText variant="cardTitle" role="heading">
              {name}
            </AppText>
            <AppText variant="caption">{capital}</AppText>
          </View>
          <IconButton icon="close" label={t('progress.map.closeDetails')} onPress={onClose} />
        </View>
        <SkillMasteryList countryId={countryId} />
      </ScrollView>
      <AtlasButton countryId={countryId} />
    </>
  );
}
