import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/src/theme/tokens';

interface RadioGroupProps {
  /** Names the group for screen readers; not shown. */
  label: string;
  children: ReactNode;
}

/** A column of `OptionCard`s. */
export function RadioGroup({ label, children }: RadioGroupProps): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
});
