import type { AccountSession } from '@/src/types/account';

/**
 * Encrypted storage for the bearer token. The iOS keychain survives a reinstall and AsyncStorage
 * does not, so the token and its account are one value: neither can outlive the other.
 */
export interface TokenStore {
  loadSession: () => Promise<AccountSession | null>;
  saveSession: (session: AccountSession) => Promise<void>;
  deleteSession: () => Promise<void>;
}
