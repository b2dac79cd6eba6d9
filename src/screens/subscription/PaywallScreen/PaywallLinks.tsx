import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppPressable } from '@/src/components/button/AppPressable';
import { AppText } from '@/src/components/text/AppText';
import { useStoreState } from '@/src/hooks/useStores';

import { useStyles } from './PaywallScreen-styles';

export function AccountLink(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const session = useStoreState('account', (state) => state.session);

  if (!session) return <ScreenLink label={t('subscription.signIn')} screenName="SignInEmail" />;
  return (
    <View style={styles.link}>
      <AppText variant="caption" align="center">
        {t('account.signedInAs', { email: session.email })}
      </AppText>
    </View>
  );
}

export function LegalLinks(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.legalLinks}>
      <ScreenLink label={t('subscription.terms')} screenName="Terms" />
      <ScreenLink label={t('subscription.privacy')} screenName="Privacy" />
    </View>
  );
}

interface ScreenLinkProps {
  label: string;
  screenName: 'SignInEmail' | 'Terms' | 'Privacy';
}

function ScreenLink({ label, screenName }: ScreenLinkProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <AppPressable role="link" onPress={() => navigation.navigate(screenName)} style={styles.link}>
      <AppText variant="captionStrong" align="center" style={styles.linkText}>
        {label}
      </AppText>
    </AppPressable>
  );
}
