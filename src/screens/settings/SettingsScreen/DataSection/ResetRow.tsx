import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/src/components/list/ListRow';
import { useStoreState } from '@/src/hooks/useStores';

import { ReplaceDataDialog } from './ReplaceDataDialog';

export function ResetRow(): ReactElement {
  const { t } = useTranslation();
  const resetProgress = useStoreState('progress', (state) => state.resetProgress);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        icon="trash-outline"
        title={t('settings.reset.title')}
        destructive
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ReplaceDataDialog
          title={t('settings.reset.dialogTitle')}
          message={t('settings.reset.message')}
          confirmLabel={t('settings.reset.confirm')}
          successMessage={t('settings.reset.done')}
          failureMessage={t('settings.reset.failed')}
          operationName="resetProgress"
          onConfirm={resetProgress}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
