import { type ReactElement, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/button/Button';
import { AppText } from '@/src/components/text/AppText';
import { getResendDelaySeconds } from '@/src/features/account/signIn';
import { useServices, useStoreState } from '@/src/hooks/useStores';

import { useStyles } from './SignInCodeScreen-styles';

interface ResendButtonProps {
  email: string;
  loading: boolean;
  onPress: () => void;
}

export function ResendButton({ email, loading, onPress }: ResendButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { clock } = useServices();
  const lastCodeRequest = useStoreState('account', (state) => state.lastCodeRequest);
  const seconds = useSyncExternalStore(subscribeToSeconds, () =>
    getResendDelaySeconds(lastCodeRequest, email, clock.getNow()),
  );

  return seconds > 0 ? (
    <AppText color="textMuted" align="center" style={styles.countdown}>
      {t('account.code.resendCountdown', { count: seconds })}
    </AppText>
  ) : (
    <Button label={t('account.code.resend')} variant="text" loading={loading} onPress={onPress} />
  );
}

function subscribeToSeconds(listener: () => void): () => void {
  const interval = setInterval(listener, 1000);
  return () => clearInterval(interval);
}
