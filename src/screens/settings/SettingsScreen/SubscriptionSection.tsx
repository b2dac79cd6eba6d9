import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Linking, Platform } from 'react-native';

import { Button } from '@/src/components/button/Button';
import { showToast } from '@/src/components/feedback/showToast';
import { Icon } from '@/src/components/icon/Icon';
import { IconTile } from '@/src/components/icon/IconTile';
import { ListRow } from '@/src/components/list/ListRow';
import { AppText } from '@/src/components/text/AppText';
import { isEntitlementValid } from '@/src/features/entitlement/validity';
import { useIsPro } from '@/src/hooks/useAccess';
import { useNow } from '@/src/hooks/useNow';
import { useStoreState } from '@/src/hooks/useStores';
import { useTheme } from '@/src/theme/ThemeProvider';

import { SettingsSection } from './SettingsSection';

const MANAGE_SUBSCRIPTION_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

export function SubscriptionSection(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isPro = useIsPro();
  const logError = useStoreState('diagnostics', (state) => state.logError);
  const { activeOperation, restorePurchases } = useStoreState('subscription', (state) => state);

  async function restoreSubscription(): Promise<void> {
    const outcome = await restorePurchases();
    if (!outcome) return;
    showToast(t(`subscription.restoreOutcome.${outcome}`), outcome === 'failed' ? 'error' : 'info');
  }

  async function openSubscriptionSettings(): Promise<void> {
    try {
      await Linking.openURL(MANAGE_SUBSCRIPTION_URL);
    } catch (error) {
      logError('openSubscriptionSettings', error);
      showToast(t('subscription.settings.manageFailed'), 'error');
    }
  }

  return (
    <SettingsSection title={t('subscription.settings.title')}>
      {isPro ? <ProStatus /> : <FreeStatus />}
      <ListRow
        icon="refresh"
        title={t('subscription.restore')}
        disabled={activeOperation !== null}
        right={activeOperation === 'restore' && <ActivityIndicator color={colors.textMuted} />}
        onPress={restoreSubscription}
      />
      {/* Shown without Pro too: a paused or unpaid subscription is resumed in the store. */}
      <ListRow
        role="link"
        icon="card-outline"
        title={t('subscription.settings.manage')}
        right={<Icon name="open-outline" size={18} />}
        onPress={openSubscriptionSettings}
      />
    </SettingsSection>
  );
}

function FreeStatus(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <ListRow
        left={<IconTile icon="star-outline" tone="muted" />}
        title={t('subscription.settings.free')}
        subtitle={t('subscription.settings.freeHint')}
      />
      <Button
        label={t('subscription.settings.getPro')}
        onPress={() => navigation.navigate('Paywall')}
      />
    </>
  );
}

function ProStatus(): ReactElement {
  const { t, i18n } = useTranslation();
  const now = useNow();
  const { store, account } = useStoreState('entitlement', (state) => state.entitlements);
  const isFromStore = isEntitlementValid(store, now);
  const expiresAt = new Date((isFromStore ? store : account)?.expiresAt ?? now);
  const date = expiresAt.toLocaleDateString(i18n.language, { dateStyle: 'long' });

  return (
    <>
      <ListRow
        left={<IconTile icon="star" tone="accent" />}
        title={t('subscription.title')}
        subtitle={
          expiresAt > now
            ? t('subscription.settings.periodEnd', { date })
            : t('subscription.settings.unconfirmed')
        }
      />
      {!isFromStore && (
        <AppText variant="caption">{t('subscription.settings.fromAccount')}</AppText>
      )}
    </>
  );
}
