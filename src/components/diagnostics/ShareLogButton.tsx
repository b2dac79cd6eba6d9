import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from '@/src/components/button/Button';
import { formatLog } from '@/src/features/diagnostics/diagnosticLog';
import { useShareText } from '@/src/hooks/useShareText';
import { useServices, useStoreState } from '@/src/hooks/useStores';

/** Renders nothing while the diagnostics log is empty. */
export function ShareLogButton(): ReactElement | null {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  const shareText = useShareText();
  const entries = useStoreState('diagnostics', (state) => state.entries) ?? [];
  const header = `Terrapin ${appVersion}, ${Platform.OS} ${Platform.Version}`;

  if (entries.length === 0) return null;
  return (
    <Button
      label={t('diagnostics.share')}
      icon="share-outline"
      variant="secondary"
      onPress={() => shareText(formatLog(header, entries))}
    />
  );
}
