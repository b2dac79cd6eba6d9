import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/button/Button';
import { ConfirmDialog } from '@/src/components/dialog/ConfirmDialog';
import { EmptyState } from '@/src/components/feedback/EmptyState';
import { showToast } from '@/src/components/feedback/showToast';
import { Screen } from '@/src/components/layout/Screen';
import { useStores } from '@/src/hooks/useStores';
import type { RecordReadError } from '@/src/storage/recordStorage';

const NAMED_RECORD_KEYS = [
  'diagnostics',
  'entitlement',
  'pendingImport',
  'plan',
  'progress',
  'settings',
] as const;

export function LaunchErrorScreen({ error }: { error: RecordReadError }): ReactElement {
  const { t } = useTranslation();
  const launchStore = useStores().launch;
  const [isConfirmingSkip, setIsConfirmingSkip] = useState(false);

  const contentKey = NAMED_RECORD_KEYS.find((key) => key === error.key) ?? 'other';
  const content = t(`storage.content.${contentKey}`);

  function reportFailure(): void {
    showToast(t('storage.retryFailed'), 'error');
  }

  async function retryLaunch(): Promise<void> {
    await launchStore.getState().launchApp();
    if (launchStore.getState().readError) reportFailure();
  }

  function skipRecord(): void {
    setIsConfirmingSkip(false);
    launchStore.getState().launchWithoutRecord().catch(reportFailure);
  }

  return (
    <Screen
      footer={
        <>
          <Button label={t('storage.retry')} onPress={retryLaunch} />
          {error.reason === 'invalid' && (
            <Button
              label={t('storage.skip')}
              variant="secondary"
              onPress={() => setIsConfirmingSkip(true)}
            />
          )}
        </>
      }
    >
      <EmptyState
        mood="surprised"
        title={t(`storage.${error.reason}.title`)}
        message={t(`storage.${error.reason}.message`, { content })}
      />
      <ConfirmDialog
        visible={isConfirmingSkip}
        title={t('storage.skipDialog.title', { content })}
        message={t('storage.skipDialog.message')}
        confirmLabel={t('storage.skipDialog.confirm')}
        destructive
        onConfirm={skipRecord}
        onCancel={() => setIsConfirmingSkip(false)}
      />
    </Screen>
  );
}
