import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import { spacing } from '@/src/theme/tokens';

interface ColumnsProps {
  left: ReactNode;
  right: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Side by side in a two-column window, otherwise stacked. Use inside `<Screen wide>`. */
export function Columns({ left, right, style }: ColumnsProps): ReactElement {
  const { isTwoColumn } = useScreenLayout();

  return (
    <View style={[isTwoColumn ? styles.row : styles.column, style]}>
      <View style={[styles.column, isTwoColumn && styles.halfWidth]}>{left}</View>
      <View style={[styles.column, isTwoColumn && styles.halfWidth]}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xl },
  column: { gap: spacing.md },
  halfWidth: { flex: 1 },
});
