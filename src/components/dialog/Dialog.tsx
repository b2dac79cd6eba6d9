import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { Card } from '@/src/components/card/Card';
import { AppText } from '@/src/components/text/AppText';
import { defineStyles } from '@/src/theme/defineStyles';

import { AppModal } from './AppModal';

interface DialogProps {
  visible: boolean;
  title: string;
  /** Called on a tap outside, Android's back button and VoiceOver's escape gesture. */
  onDismiss: () => void;
  children: ReactNode;
}

export function Dialog({ visible, title, onDismiss, children }: DialogProps): ReactElement {
  const styles = useStyles();

  return (
    <AppModal visible={visible} onDismiss={onDismiss}>
      <View style={styles.scrim}>
        <Pressable
          aria-hidden
          accessible={false}
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
        <Card style={styles.card}>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <AppText variant="heading" role="heading" align="center">
              {title}
            </AppText>
            {children}
          </ScrollView>
        </Card>
      </View>
    </AppModal>
  );
}

const useStyles = defineStyles(({ colors, spacing }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    backgroundColor: colors.scrim,
  },
  card: { width: '100%', maxWidth: 400, maxHeight: '88%', padding: 0 },
  content: { gap: spacing.md, padding: spacing.xl },
}));
