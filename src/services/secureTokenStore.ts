import * as SecureStore from 'expo-secure-store';
import * as v from 'valibot';

import { accountSessionSchema } from '@/src/types/account';

import type { TokenStore } from './tokenStore';

const SESSION_KEY = 'terrapin.accountSession';

const storedSessionSchema = v.nullable(v.pipe(v.string(), v.parseJson(), accountSessionSchema));

export const secureTokenStore: TokenStore = {
  async loadSession() {
    // Valibot's messages quote the received values, which can include the token.
    const session = v.safeParse(storedSessionSchema, await SecureStore.getItemAsync(SESSION_KEY));
    if (!session.success) {
      throw new Error(`The value of SecureStore key ${SESSION_KEY} is not an AccountSession`);
    }
    return session.output;
  },
  saveSession: (session) => SecureStore.setItemAsync(SESSION_KEY, JSON.stringify(session)),
  deleteSession: () => SecureStore.deleteItemAsync(SESSION_KEY),
};
