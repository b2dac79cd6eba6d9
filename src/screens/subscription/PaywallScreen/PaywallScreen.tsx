import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/src/components/feedback/showToast';
import { ScreenHeader } from '@/src/components/header/ScreenHeader';
import { Columns } from '@/src/components/layout/Columns';
import { Screen } from '@/src/components/layout/Screen';
import { useIsPro } from '@/src/hooks/useAccess';
import { useOpenDestination } from '@/src/hooks/useOpenDestination';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import type { RootScreenProps } from '@/src/navigation/routes';

import { useStyles } from './PaywallScreen-styles';
import { ProSummary } from './ProSummary';
import { PurchaseForm } from './PurchaseForm';

export function PaywallScreen({ navigation, route }: RootScreenProps<'Paywall'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isTablet, isTwoColumn } = useScreenLayout();
  const isFocused = useIsFocused();
  const isPro = useIsPro();
  const openDestination = useOpenDestination();
  const destination = route.params?.destination;

  const continueToDestination = useEffectEvent(() => {
    showToast(t('subscription.unlocked'), 'success');
    if (destination) openDestination(destination, 'replace');
    else navigation.goBack();
  });

  // Pro can come from a purchase, a restore, an approved pending purchase or a sign-in.
  useEffect(() => {
    if (isPro && isFocused) continueToDestination();
  }, [isPro, isFocused]);

  const summary = <ProSummary destination={destination} />;

  return (
    <Screen wide={isTwoColumn} header={<ScreenHeader onClose={navigation.goBack} />}>
      {isTablet || isTwoColumn ? (
        <Columns left={summary} right={<PurchaseForm />} style={styles.columns} />
      ) : (
        <>
          {summary}
          <PurchaseForm />
        </>
      )}
    </Screen>
  );
}
