import { createStore, type StoreApi } from 'zustand/vanilla';

import { type CodeRequest, getResendDelaySeconds } from '@/src/features/account/signIn';
import { AccountApiError, hasErrorCode } from '@/src/services/accountApi';
import type { Services } from '@/src/services/services';
import type { AccountSession } from '@/src/types/account';

import type { DiagnosticsState } from './diagnosticsStore';
import type { EntitlementState } from './entitlementStore';

export interface AccountState {
  session: AccountSession | null;
  /** The server refused the token, so the learner was signed out. */
  isSessionExpired: boolean;
  /** This device's purchase belongs to another account. */
  isPurchaseClaimed: boolean;
  lastCodeRequest: CodeRequest | null;
  /** Never rejects. */
  loadSession: () => Promise<void>;
  /** Refreshes the account's entitlement, and submits a purchase that it lacks. Never rejects. */
  syncAccountEntitlement: () => Promise<void>;
  requestCode: (email: string) => Promise<void>;
  signIn: (email: string, code: string) => Promise<void>;
  signOut: () => Promise<void>;
  deleteAccount: () => Promise<void>;
}

interface Dependencies {
  diagnostics: StoreApi<DiagnosticsState>;
  entitlement: StoreApi<EntitlementState>;
}

export function createAccountStore(
  { accountApi, billing, clock, network, tokenStore }: Services,
  { diagnostics, entitlement }: Dependencies,
): StoreApi<AccountState> {
  const { logError, logEvent } = diagnostics.getState();
  const { clearAccountEntitlement, updateEntitlement } = entitlement.getState();

  const store = createStore<AccountState>(() => ({
    session: null,
    isSessionExpired: false,
    isPurchaseClaimed: false,
    lastCodeRequest: null,
    loadSession: () => loadSession().catch((error) => logError('loadSession', error)),
    syncAccountEntitlement: () =>
      runWithSession(syncEntitlement).catch((error) => logError('syncAccountEntitlement', error)),
    requestCode: (email) => logResult('requestCode', requestCode(email)),
    signIn: (email, code) => logResult('signIn', signIn(email, code)),
    signOut: () => logResult('signOut', runWithSession(signOut)),
    deleteAccount: () => logResult('deleteAccount', runWithSession(deleteAccount)),
  }));

  async function loadSession(): Promise<void> {
    store.setState({ session: await tokenStore.loadSession() });
  }

  async function syncEntitlement(session: AccountSession): Promise<void> {
    const { token } = session;
    const { isPro } = await updateEntitlement('account', () => accountApi.getEntitlement(token));
    if (isPro) return;
    const proof = await billing.getPurchaseProof();
    if (proof && isCurrentSession(session)) {
      await updateEntitlement('account', () => accountApi.submitPurchase(token, proof));
      store.setState({ isPurchaseClaimed: false });
    }
  }

  async function requestCode(email: string): Promise<void> {
    // The previous code is still valid, and the server would refuse to send another.
    const { lastCodeRequest } = store.getState();
    if (getResendDelaySeconds(lastCodeRequest, email, clock.getNow()) > 0) return;
    await requireConnection();
    await accountApi.requestCode(email);
    store.setState({ lastCodeRequest: { email, sentAt: clock.getNow() } });
  }

  async function signIn(email: string, code: string): Promise<void> {
    await requireConnection();
    const session = await accountApi.verifyCode(email, code);
    await tokenStore.saveSession(session);
    store.setState({
      session,
      isSessionExpired: false,
      isPurchaseClaimed: false,
      lastCodeRequest: null,
    });
    void store.getState().syncAccountEntitlement();
  }

  async function signOut({ token }: AccountSession): Promise<void> {
    await endSession();
    // Not awaited, so that signing out works offline.
    accountApi.signOut(token).catch((error) => logError('revokeToken', error));
  }

  async function deleteAccount({ token }: AccountSession): Promise<void> {
    await requireConnection();
    await accountApi.deleteAccount(token);
    await endSession();
  }

  async function endSession(): Promise<void> {
    await tokenStore.deleteSession();
    store.setState({ session: null });
    clearAccountEntitlement();
  }

  /** Runs `operation` if the learner is signed in, and records a 401 or 409 before rethrowing it. */
  async function runWithSession(
    operation: (session: AccountSession) => Promise<void>,
  ): Promise<void> {
    const { session } = store.getState();
    if (!session) return;
    try {
      await operation(session);
    } catch (error) {
      if (isCurrentSession(session)) await recordRefusal(error);
      throw error;
    }
  }

  async function recordRefusal(error: unknown): Promise<void> {
    if (hasErrorCode(error, 'purchase_claimed')) {
      store.setState({ isPurchaseClaimed: true });
    } else if (hasErrorCode(error, 'unauthorized')) {
      store.setState({ session: null, isSessionExpired: true });
      await tokenStore.deleteSession();
    }
  }

  function isCurrentSession(session: AccountSession): boolean {
    return store.getState().session?.token === session.token;
  }

  async function requireConnection(): Promise<void> {
    if (await network.isOffline()) {
      throw new AccountApiError('offline', 'The device has no network connection');
    }
  }

  async function logResult(operationName: string, result: Promise<void>): Promise<void> {
    try {
      await result;
      logEvent(`${operationName}Succeeded`);
    } catch (error) {
      logError(operationName, error);
      throw error;
    }
  }

  return store;
}
