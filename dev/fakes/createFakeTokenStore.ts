import type { TokenStore } from '@/src/services/tokenStore';
import type { AccountSession } from '@/src/types/account';

export function createFakeTokenStore(): TokenStore {
  let storedSession: AccountSession | null = null;

  return {
    loadSession: async () => storedSession,
    async saveSession(session) {
      storedSession = session;
    },
    async deleteSession() {
      storedSession = null;
    },
  };
}
