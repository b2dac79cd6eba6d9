import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/src/components/card/Card';
import { AppText } from '@/src/components/text/AppText';
import { spacing } from '@/src/theme/tokens';

interface StatTileProps {
  value: string | number;
  label: string;
}

/** Tiles in one row share its width equally. */
export function StatTile({ value, label }: StatTileProps): ReactElement {
  return (
    <Card accessible aria-label={`${label}: ${value}`} style={styles.tile}>
      <AppText variant="heading" align="center" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
      <AppText variant="caption" align="center">
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: 0, paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
});
