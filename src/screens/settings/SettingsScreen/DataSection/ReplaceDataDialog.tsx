import { type ReactElement, type ReactNode, useState } from 'react';

import { ConfirmDialog } from '@/src/components/dialog/ConfirmDialog';
import { showToast } from '@/src/components/feedback/showToast';
import { AppText } from '@/src/components/text/AppText';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useAsyncAction } from '@/src/hooks/useAsyncAction';
import { useStoreState } from '@/src/hooks/useStores';

interface ReplaceDataDialogProps {
  title: string;
  message: string;
  children?: ReactNode;
  confirmLabel: string;
  successMessage: string;
  failureMessage: string;
  /** Identifies the operation in the diagnostics log. */
  operationName: string;
  onConfirm: () => Promise<void>;
  onClose: () => void;
}

/** Confirms an import or a reset. If `onConfirm` rejects, the dialog stays open for a retry. */
export function ReplaceDataDialog({
  children,
  successMessage,
  failureMessage,
  operationName,
  onConfirm,
  onClose,
  ...dialogProps
}: ReplaceDataDialogProps): ReactElement {
  const { logError, logEvent } = useStoreState('diagnostics', (state) => state);
  const [hasFailed, setHasFailed] = useState(false);
  useAnnouncement(hasFailed ? failureMessage : null);

  const confirmAction = useAsyncAction(
    async () => {
      setHasFailed(false);
      await onConfirm();
      logEvent(`${operationName}Succeeded`);
      showToast(successMessage, 'success');
      onClose();
    },
    (error) => {
      logError(operationName, error);
      setHasFailed(true);
    },
  );

  return (
    <ConfirmDialog
      {...dialogProps}
      visible
      destructive
      loading={confirmAction.isRunning}
      onConfirm={confirmAction.run}
      onCancel={onClose}
    >
      {children}
      {hasFailed && (
        <AppText variant="bodyStrong" color="textError" align="center">
          {failureMessage}
        </AppText>
      )}
    </ConfirmDialog>
  );
}
