import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/button/Button';
import { Dialog } from '@/src/components/dialog/Dialog';
import { AppText } from '@/src/components/text/AppText';

interface ImportFailureDialogProps {
  message: string;
  onClose: () => void;
}

export function ImportFailureDialog({ message, onClose }: ImportFailureDialogProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Dialog visible title={t('backup.failure.title')} onDismiss={onClose}>
      <AppText align="center">{message}</AppText>
      <AppText variant="caption" align="center">
        {t('backup.failure.unchanged')}
      </AppText>
      <Button label={t('common.close')} onPress={onClose} />
    </Dialog>
  );
}
