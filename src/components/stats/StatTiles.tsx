import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/src/components/card/Card';
import { AppText } from '@/src/components/text/AppText';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import { spacing } from '@/src/theme/tokens';

interface Stat {
  label: string;
  value: string | number;
}

/** A row of equally wide tiles; a column with large text. */
export function StatTiles({ stats }: { stats: Stat[] }): ReactElement {
  const isRow = !useScreenLayout().isLargeText;

  return (
    <View style={[styles.tiles, isRow && styles.row]}>
      {stats.map(({ label, value }) => (
        <Card
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={[styles.tile, isRow && styles.rowTile]}
        >
          <AppText variant="heading" align="center" numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </AppText>
          <AppText variant="caption" align="center">
            {label}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: spacing.md },
  row: { flexDirection: 'row' },
  tile: { gap: 0, paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
  rowTile: { flex: 1 },
});
