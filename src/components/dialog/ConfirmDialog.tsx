import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/button/Button';
import { AppText } from '@/src/components/text/AppText';

import { Dialog } from './Dialog';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message?: string;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** Shows a spinner on the confirm button while its action runs. */
  loading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  visible,
  title,
  message,
  children,
  confirmLabel,
  cancelLabel,
  destructive = false,
  loading = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Dialog visible={visible} title={title} onDismiss={onCancel}>
      {message !== undefined && (
        <AppText color="textMuted" align="center">
          {message}
        </AppText>
      )}
      {children}
      <Button
        label={confirmLabel}
        variant={destructive ? 'danger' : 'primary'}
        loading={loading}
        onPress={onConfirm}
      />
      <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={onCancel} />
    </Dialog>
  );
}
