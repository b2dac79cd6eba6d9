import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import { spacing } from '@/src/theme/tokens';

interface ColumnsProps {
  left: ReactNode;
  right: ReactNode;
  /** The left column's share of the width, from 0 to 1. */
  leftShare?: number;
  style?: StyleProp<ViewStyle>;
}

/** Side by side in a two-column window, otherwise stacked. Use inside `<Screen wide>`. */
export function Columns({ left, right, leftShare = 0.5, style }: ColumnsProps): ReactElement {
  const { isTwoColumn } = useScreenLayout();

  return (
    <View style={[isTwoColumn ? styles.row : styles.column, style]}>
      <View style={[styles.column, isTwoColumn && { flex: leftShare }]}>{left}</View>
      <View style={[styles.column, isTwoColumn && { flex: 1 - leftShare }]}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xl },
  column: { gap: spacing.md },
});
