import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/src/components/card/Card';
import { AppText } from '@/src/components/text/AppText';
import { roundPopulation } from '@/src/features/atlas/population';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import { spacing } from '@/src/theme/tokens';
import type { Country } from '@/src/types/country';

interface FactProps {
  label: string;
  value: string;
  note?: string | null;
  isFullWidth?: boolean;
}

export function FactsCard({ country }: { country: Country }): ReactElement {
  const { t } = useTranslation();
  const population = roundPopulation(country.population);

  return (
    <Card style={styles.grid}>
      <Fact
        label={t('atlas.facts.capital')}
        value={country.capital}
        note={country.capitalNote}
        isFullWidth={country.capitalNote !== null}
      />
      <Fact
        label={t('atlas.facts.population')}
        value={t(`atlas.facts.populationValue.${population.unit}`, { value: population.value })}
      />
      <Fact
        label={t('atlas.facts.area')}
        value={t('atlas.facts.areaValue', { value: country.areaKm2 })}
      />
      <Fact label={t('atlas.facts.currency')} value={country.currency} />
      <Fact
        label={t('atlas.facts.continent')}
        value={country.continent}
        note={country.continentNote}
      />
      <Fact label={t('atlas.facts.region')} value={country.region} />
      <Fact label={t('atlas.facts.languages')} value={country.languages.join(', ')} isFullWidth />
    </Card>
  );
}

function Fact({ label, value, note, isFullWidth = false }: FactProps): ReactElement {
  const { isLargeText } = useScreenLayout();

  return (
    <View accessible style={isFullWidth || isLargeText ? styles.fullWidth : styles.halfWidth}>
      <AppText variant="caption">{label}</AppText>
      <AppText variant="bodyStrong">{value}</AppText>
      {note && (
        <AppText variant="caption" color="textBody">
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  halfWidth: { flexBasis: '40%', flexGrow: 1 },
  fullWidth: { width: '100%' },
});
