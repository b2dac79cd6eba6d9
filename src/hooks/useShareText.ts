import { useTranslation } from 'react-i18next';

import { showToast } from '@/src/components/feedback/showToast';

import { useServices, useStoreState } from './useStores';

/** Returns a function that opens the share sheet with `message`, and reports a failure. */
export function useShareText(): (message: string) => void {
  const { t } = useTranslation();
  const { textSharing } = useServices();
  const logError = useStoreState('diagnostics', (state) => state.logError);

  return (message) => {
    textSharing.shareText(message).catch((error: unknown) => {
      logError('shareText', error);
      showToast(t('common.shareFailed'), 'error');
    });
  };
}
