import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/button/Button';
import { ShareLogButton } from '@/src/components/diagnostics/ShareLogButton';
import { EmptyState } from '@/src/components/feedback/EmptyState';
import { Screen } from '@/src/components/layout/Screen';
import { useStoreState } from '@/src/hooks/useStores';

export function CrashScreen({ onRestart }: { onRestart: () => void }): ReactElement {
  const { t } = useTranslation();
  const leaveSession = useStoreState('quiz', (state) => state.leaveSession);

  function restartApp(): void {
    // The navigation state is lost, so a running quiz has no screen to continue on.
    leaveSession();
    onRestart();
  }

  return (
    <Screen
      footer={
        <>
          <Button label={t('diagnostics.crash.restart')} onPress={restartApp} />
          <ShareLogButton />
        </>
      }
    >
      <EmptyState
        mood="surprised"
        title={t('diagnostics.crash.title')}
        message={t('diagnostics.crash.message')}
      />
    </Screen>
  );
}
