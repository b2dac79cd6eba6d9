import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '@/src/components/list/ListRow';
import { useAsyncAction } from '@/src/hooks/useAsyncAction';
import { useServices, useStoreState } from '@/src/hooks/useStores';
import { type Backup, BackupError, MAX_BACKUP_MEGABYTES, readBackup } from '@/src/storage/backup';
import { useTheme } from '@/src/theme/ThemeProvider';

import { ImportDialog } from './ImportDialog';
import { ImportFailureDialog } from './ImportFailureDialog';

export function ImportRow(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { files } = useServices();
  const logError = useStoreState('diagnostics', (state) => state.logError);
  const [backup, setBackup] = useState<Backup | null>(null);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  function describeFailure(error: unknown): string {
    if (!(error instanceof BackupError)) return t('backup.failure.reasons.unreadable');
    return t(`backup.failure.reasons.${error.reason}`, {
      fieldPath: error.fieldPath,
      maxMegabytes: MAX_BACKUP_MEGABYTES,
    });
  }

  const pickAction = useAsyncAction(
    async () => {
      const file = await files.pickFile();
      if (file) setBackup(await readBackup(file));
    },
    (error) => {
      logError('readBackup', error);
      setFailureMessage(describeFailure(error));
    },
  );

  return (
    <>
      <ListRow
        icon="download-outline"
        title={t('backup.import.title')}
        subtitle={t('backup.import.hint')}
        right={pickAction.isRunning ? <ActivityIndicator color={colors.textMuted} /> : undefined}
        aria-busy={pickAction.isRunning}
        onPress={pickAction.run}
      />
      {backup && <ImportDialog backup={backup} onClose={() => setBackup(null)} />}
      {failureMessage !== null && (
        <ImportFailureDialog message={failureMessage} onClose={() => setFailureMessage(null)} />
      )}
    </>
  );
}
