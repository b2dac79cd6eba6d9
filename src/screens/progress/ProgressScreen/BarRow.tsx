import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/src/components/text/AppText';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';

import { useStyles } from './ProgressScreen-styles';

// At the default text size.
const LABEL_WIDTH = 96;
const VALUE_WIDTH = 38;

interface BarRowProps {
  label: string;
  value: string;
  /** The bar. */
  children: ReactNode;
}

/** One row of a bar chart. It is hidden from screen readers, so its parent needs a label. */
export function BarRow({ label, value, children }: BarRowProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { isLargeText } = useScreenLayout();

  return (
    <View aria-hidden style={styles.barRow}>
      <AppText
        variant="captionStrong"
        style={{ width: isLargeText ? '100%' : LABEL_WIDTH * fontScale }}
      >
        {label}
      </AppText>
      <View style={styles.rowFill}>{children}</View>
      <AppText variant="caption" align="right" style={{ minWidth: VALUE_WIDTH * fontScale }}>
        {value}
      </AppText>
    </View>
  );
}
