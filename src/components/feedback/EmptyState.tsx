import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Mascot } from '@/src/components/mascot/Mascot';
import type { MascotMood } from '@/src/components/mascot/MascotFace';
import { AppText } from '@/src/components/text/AppText';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import { spacing } from '@/src/theme/tokens';

interface EmptyStateProps {
  title: string;
  /** Says what the learner can do next. */
  message: string;
  mood?: MascotMood;
  /** Action buttons. */
  children?: ReactNode;
}

export function EmptyState({ title, message, mood, children }: EmptyStateProps): ReactElement {
  const { isCompact } = useScreenLayout();

  return (
    <View style={styles.container}>
      <View style={styles.summary}>
        <Mascot mood={mood} width={isCompact ? 90 : 130} />
        <AppText variant="heading" role="heading" align="center">
          {title}
        </AppText>
        <AppText color="textMuted" align="center">
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, padding: spacing.lg },
  summary: { alignItems: 'center', gap: spacing.sm },
});
