import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenHeader } from '@/src/components/header/ScreenHeader';
import { Screen } from '@/src/components/layout/Screen';
import { Mascot } from '@/src/components/mascot/Mascot';
import { AppText } from '@/src/components/text/AppText';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import { spacing } from '@/src/theme/tokens';

interface SignInLayoutProps {
  title: string;
  message: string;
  hasError: boolean;
  submitButton: ReactElement;
  children: ReactNode;
}

export function SignInLayout({
  title,
  message,
  hasError,
  submitButton,
  children,
}: SignInLayoutProps): ReactElement {
  const navigation = useNavigation();
  const { isCompact, isTablet } = useScreenLayout();
  const messageText = (
    <AppText color="textMuted" align="center" style={styles.message}>
      {message}
    </AppText>
  );

  // The field comes first, so that it and its error stay above the keyboard.
  if (isCompact) {
    return (
      <Screen header={<ScreenHeader title={title} onBack={navigation.goBack} />}>
        {children}
        {submitButton}
        {messageText}
      </Screen>
    );
  }

  return (
    <Screen header={<ScreenHeader onBack={navigation.goBack} />} footer={!isTablet && submitButton}>
      <View style={styles.introduction}>
        <Mascot mood={hasError ? 'surprised' : 'idle'} width={110} />
        <AppText variant="heading" role="heading" align="center">
          {title}
        </AppText>
        {messageText}
      </View>
      {children}
      {isTablet && submitButton}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.sm },
  message: { alignSelf: 'stretch' },
});
