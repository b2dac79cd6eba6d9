import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ScreenHeader } from '@/src/components/header/ScreenHeader';
import { Screen } from '@/src/components/layout/Screen';
import { Mascot } from '@/src/components/mascot/Mascot';
import { AppText } from '@/src/components/text/AppText';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';

import { useStyles } from './SignInLayout-styles';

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
  const styles = useStyles();
  const navigation = useNavigation();
  const { isCompact, isLargeText, isTablet } = useScreenLayout();
  // With little room the field comes first, so that it and its error stay above the keyboard.
  const isFieldFirst = isCompact || isLargeText;
  const messageText = (
    <AppText color="textMuted" align="center" style={styles.message}>
      {message}
    </AppText>
  );

  const header = (
    <ScreenHeader title={isFieldFirst ? title : undefined} onBack={navigation.goBack} />
  );
  const isButtonPinned = !isFieldFirst && !isTablet;

  return (
    <Screen header={header} footer={isButtonPinned && submitButton}>
      {!isFieldFirst && (
        <View style={styles.introduction}>
          <Mascot mood={hasError ? 'surprised' : 'idle'} width={90} />
          <AppText variant="heading" role="heading" align="center">
            {title}
          </AppText>
          {messageText}
        </View>
      )}
      {children}
      {!isButtonPinned && submitButton}
      {isFieldFirst && messageText}
    </Screen>
  );
}
