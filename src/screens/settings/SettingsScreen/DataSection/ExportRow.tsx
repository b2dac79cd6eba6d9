import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/src/components/feedback/showToast';
import { ListRow } from '@/src/components/list/ListRow';
import { useAsyncAction } from '@/src/hooks/useAsyncAction';
import { useLearner } from '@/src/hooks/useLearner';
import { useServices, useStoreState } from '@/src/hooks/useStores';
import { getBackupFileName, serializeBackup } from '@/src/storage/backup';

export function ExportRow(): ReactElement {
  const { t } = useTranslation();
  const { clock, files } = useServices();
  const { plan, progress } = useLearner();
  const logError = useStoreState('diagnostics', (state) => state.logError);

  const exportAction = useAsyncAction(
    () => {
      const now = clock.getNow();
      return files.shareJsonFile(getBackupFileName(now), serializeBackup(plan, progress, now));
    },
    (error) => {
      logError('exportBackup', error);
      showToast(t('backup.export.failed'), 'error');
    },
  );

  return (
    <ListRow
      icon="share-outline"
      title={t('backup.export.title')}
      subtitle={t('backup.export.hint')}
      onPress={exportAction.run}
    />
  );
}
