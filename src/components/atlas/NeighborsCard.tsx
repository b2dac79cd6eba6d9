import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/src/components/card/Card';
import { Chip } from '@/src/components/selection/Chip';
import { AppText } from '@/src/components/text/AppText';
import { SectionLabel } from '@/src/components/text/SectionLabel';
import { getCountry } from '@/src/data/countries';
import { sortByName } from '@/src/features/atlas/names';
import { useHasAccess } from '@/src/hooks/useAccess';
import { spacing } from '@/src/theme/tokens';

interface NeighborsCardProps {
  neighborIds: string[];
  onNeighborPress: (countryId: string) => void;
}

export function NeighborsCard({ neighborIds, onNeighborPress }: NeighborsCardProps): ReactElement {
  const { t } = useTranslation();
  const hasAccess = useHasAccess();

  return (
    <Card>
      <SectionLabel>{t('atlas.entry.neighbors')}</SectionLabel>
      {neighborIds.length === 0 ? (
        <AppText>{t('atlas.entry.noNeighbors')}</AppText>
      ) : (
        <View style={styles.chips}>
          {sortByName(neighborIds.map(getCountry)).map(({ id, name }) => {
            const isLocked = !hasAccess({ type: 'atlasEntry', countryId: id });
            return (
              <Chip
                key={id}
                label={name}
                icon={isLocked ? 'lock-closed' : 'chevron-forward'}
                aria-label={isLocked ? t('atlas.entry.lockedNeighbor', { name }) : name}
                onPress={() => onNeighborPress(id)}
              />
            );
          })}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
