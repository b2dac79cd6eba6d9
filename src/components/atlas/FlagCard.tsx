import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/src/components/card/Card';
import { Flag } from '@/src/components/flag/Flag';
import { AppText } from '@/src/components/text/AppText';
import { SectionLabel } from '@/src/components/text/SectionLabel';
import type { Country } from '@/src/types/country';

export function FlagCard({ country }: { country: Country }): ReactElement {
  const { t } = useTranslation();

  return (
    <Card>
      <SectionLabel>{t('atlas.entry.flag')}</SectionLabel>
      <View style={styles.flag}>
        <Flag countryId={country.id} width={210} height={120} />
      </View>
      <AppText variant="caption" align="center">
        {country.flagDescription}
      </AppText>
      {country.flagNote && <AppText>{country.flagNote}</AppText>}
    </Card>
  );
}

const styles = StyleSheet.create({
  flag: { alignItems: 'center' },
});
