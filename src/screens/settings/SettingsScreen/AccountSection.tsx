import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/src/components/dialog/ConfirmDialog';
import { showToast } from '@/src/components/feedback/showToast';
import { ListRow } from '@/src/components/list/ListRow';
import { AppText } from '@/src/components/text/AppText';
import { useAsyncAction } from '@/src/hooks/useAsyncAction';
import { useStoreState } from '@/src/hooks/useStores';

import { SettingsSection } from './SettingsSection';

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const { session, isPurchaseClaimed } = useStoreState('account', (state) => state);

  return (
    <SettingsSection title={t('account.settings.title')}>
      {session ? (
        <>
          <ListRow
            icon="person-circle-outline"
            title={session.email}
            subtitle={t('account.settings.signedIn')}
          />
          {isPurchaseClaimed && (
            <AppText variant="caption">{t('account.settings.purchaseClaimed')}</AppText>
          )}
          <SignOutRow />
          <DeleteAccountRow />
        </>
      ) : (
        <SignInRow />
      )}
    </SettingsSection>
  );
}

function SignInRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSessionExpired = useStoreState('account', (state) => state.isSessionExpired);

  return (
    <ListRow
      icon="log-in-outline"
      title={t('account.signIn')}
      subtitle={
        isSessionExpired ? t('account.settings.sessionExpired') : t('account.settings.signInHint')
      }
      onPress={() => navigation.navigate('SignInEmail')}
    />
  );
}

function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const signOut = useStoreState('account', (state) => state.signOut);

  const signOutAction = useAsyncAction(
    async () => {
      await signOut();
      showToast(t('account.settings.signedOut'));
    },
    () => showToast(t('account.settings.signOutFailed'), 'error'),
  );

  return (
    <ListRow
      icon="log-out-outline"
      title={t('account.settings.signOut')}
      onPress={signOutAction.run}
    />
  );
}

function DeleteAccountRow(): ReactElement {
  const { t } = useTranslation();
  const deleteAccount = useStoreState('account', (state) => state.deleteAccount);
  const [isConfirming, setIsConfirming] = useState(false);

  const deleteAction = useAsyncAction(
    async () => {
      await deleteAccount();
      showToast(t('account.settings.deleted'));
    },
    () => {
      setIsConfirming(false);
      showToast(t('account.settings.deleteFailed'), 'error');
    },
  );

  return (
    <>
      <ListRow
        icon="trash-outline"
        title={t('account.settings.delete')}
        destructive
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        title={t('account.settings.deleteTitle')}
        message={t('account.settings.deleteMessage')}
        confirmLabel={t('account.settings.deleteConfirm')}
        destructive
        loading={deleteAction.isRunning}
        onConfirm={deleteAction.run}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
