import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/text/AppText';
import type { ColorToken } from '@/src/theme/palettes';
import { spacing } from '@/src/theme/tokens';

import { Swatch } from './Swatch';

interface LegendProps {
  entries: { color: ColorToken; label: string }[];
}

/** Hidden from screen readers: what it explains needs a text label of its own. */
export function Legend({ entries }: LegendProps): ReactElement {
  return (
    <View aria-hidden style={styles.legend}>
      {entries.map(({ color, label }) => (
        <View key={label} style={styles.entry}>
          <Swatch color={color} />
          <AppText variant="caption">{label}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%', columnGap: spacing.sm },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
