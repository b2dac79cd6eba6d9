import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Mascot } from '@/src/components/mascot/Mascot';
import { AppText } from '@/src/components/text/AppText';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import { size, spacing } from '@/src/theme/tokens';

interface TabHeaderProps {
  title: string;
  right?: ReactNode;
}

export function TabHeader({ title, right }: TabHeaderProps): ReactElement {
  const { isLargeText } = useScreenLayout();

  return (
    <View style={styles.header}>
      {!isLargeText && <Mascot width={54} />}
      <AppText
        variant="heading"
        role="heading"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.title}
      >
        {title}
      </AppText>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  title: { flex: 1 },
});
