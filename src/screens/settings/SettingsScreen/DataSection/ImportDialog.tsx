import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStoreState } from '@/src/hooks/useStores';
import type { Backup } from '@/src/storage/backup';

import { BackupPreview } from './BackupPreview';
import { ReplaceDataDialog } from './ReplaceDataDialog';

interface ImportDialogProps {
  backup: Backup;
  onClose: () => void;
}

export function ImportDialog({ backup, onClose }: ImportDialogProps): ReactElement {
  const { t, i18n } = useTranslation();
  const replaceData = useStoreState('progress', (state) => state.replaceData);
  const { exportedAt, plan, progress } = backup;
  const date = new Date(exportedAt).toLocaleDateString(i18n.language, { dateStyle: 'long' });

  return (
    <ReplaceDataDialog
      title={t('backup.import.dialogTitle')}
      message={t('backup.import.message', { date })}
      confirmLabel={t('backup.import.confirm')}
      successMessage={t('backup.import.done')}
      failureMessage={t('backup.import.failed')}
      operationName="importBackup"
      onConfirm={() => replaceData({ plan, progress })}
      onClose={onClose}
    >
      <BackupPreview backup={backup} />
    </ReplaceDataDialog>
  );
}
