import { type ReactElement, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/button/Button';
import { getResendDelaySeconds } from '@/src/features/account/signIn';
import { useServices, useStoreState } from '@/src/hooks/useStores';

interface ResendButtonProps {
  email: string;
  loading: boolean;
  onPress: () => void;
}

export function ResendButton({ email, loading, onPress }: ResendButtonProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const lastCodeRequest = useStoreState('account', (state) => state.lastCodeRequest);
  const seconds = useSyncExternalStore(subscribeToSeconds, () =>
    getResendDelaySeconds(lastCodeRequest, email, clock.getNow()),
  );

  return (
    <Button
      label={
        seconds > 0
          ? t('account.code.resendCountdown', { count: seconds })
          : t('account.code.resend')
      }
      variant="text"
      disabled={seconds > 0}
      loading={loading}
      onPress={onPress}
    />
  );
}

function subscribeToSeconds(listener: () => void): () => void {
  const interval = setInterval(listener, 1000);
  return () => clearInterval(interval);
}
