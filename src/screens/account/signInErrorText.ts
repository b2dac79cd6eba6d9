import type { TFunction } from 'i18next';

import { AccountApiError } from '@/src/services/accountApi';

/** Returns the general failure message, followed by a hint when the learner can fix the cause. */
export function getSignInErrorText(error: unknown, t: TFunction): string {
  const hint = error instanceof AccountApiError ? getFailureHint(error, t) : null;
  return hint ? t('account.signInFailedWithHint', { hint }) : t('account.signInFailed');
}

function getFailureHint(error: AccountApiError, t: TFunction): string | null {
  switch (error.code) {
    case 'offline':
      return t('account.failureHint.offline');
    case 'invalid_request':
      return t('account.failureHint.invalidEmail');
    case 'wrong_code':
      return t('account.failureHint.wrongCode');
    case 'code_expired':
      return t('account.failureHint.codeExpired');
    case 'rate_limited': {
      const minutes = Math.ceil((error.retryAfterSeconds ?? 60) / 60);
      return minutes <= 60
        ? t('account.failureHint.waitMinutes', { count: minutes })
        : t('account.failureHint.waitHours', { hours: Math.ceil(minutes / 60) });
    }
    default:
      return null;
  }
}
