import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from '@/src/components/button/Button';
import { showToast } from '@/src/components/feedback/showToast';
import { formatLog } from '@/src/features/diagnostics/diagnosticLog';
import { useAsyncAction } from '@/src/hooks/useAsyncAction';
import { useServices, useStoreState } from '@/src/hooks/useStores';

/** Renders nothing while the diagnostics log is empty. */
export function ShareLogButton(): ReactElement | null {
  const { t } = useTranslation();
  const { appVersion, textSharing } = useServices();
  const entries = useStoreState('diagnostics', (state) => state.entries) ?? [];
  const header = `Terrapin ${appVersion}, ${Platform.OS} ${Platform.Version}`;

  const shareAction = useAsyncAction(
    () => textSharing.shareText(formatLog(header, entries)),
    () => showToast(t('diagnostics.shareFailed'), 'error'),
  );

  if (entries.length === 0) return null;
  return (
    <Button
      label={t('diagnostics.share')}
      icon="share-outline"
      variant="secondary"
      onPress={shareAction.run}
    />
  );
}
