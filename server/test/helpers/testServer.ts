import { type MailCatcher, startMailCatcher } from '@/dev/server/mailCatcher';
import { parseConfig } from '@/server/src/config';
import type { PurchaseVerifiers } from '@/server/src/purchases/purchaseVerifier';
import { createServer } from '@/server/src/server';

import { createApiClient } from './apiClient';
import { addTeardown } from './teardown';
import { prepareTestDatabase } from './testDatabase';

interface TestServerOptions {
  databaseUrl?: string;
  mailCatcher?: MailCatcher;
  verifiers?: PurchaseVerifiers;
  variables?: Record<string, string>;
}

export async function startTestMailCatcher(options?: Parameters<typeof startMailCatcher>[0]) {
  const mailCatcher = await startMailCatcher(options);
  addTeardown(mailCatcher.close);
  return mailCatcher;
}

export function createVariables(databaseUrl: string, smtpUrl: string) {
  return {
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'sign-in@example.com',
    HASH_SECRET: 's'.repeat(32),
  };
}

export function getWrongCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

/** Starts the server on a loopback port. Its clock moves only through `advanceClock`. */
export async function startTestServer(options: TestServerOptions = {}) {
  const databaseUrl = options.databaseUrl ?? (await prepareTestDatabase());
  const mailCatcher = options.mailCatcher ?? (await startTestMailCatcher());
  const logLines: string[] = [];
  let nowMs = Date.now();

  const server = await createServer({
    config: parseConfig({ ...createVariables(databaseUrl, mailCatcher.url), ...options.variables }),
    verifiers: options.verifiers ?? {},
    getNow: () => new Date(nowMs),
    logStream: { write: (line) => logLines.push(line) },
  });
  addTeardown(() => server.close());
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  const api = createApiClient(url);

  async function receiveCode(email: string) {
    expect(await api.requestCode(email)).toMatchObject({ status: 204 });
    return mailCatcher.getLatestCode(email);
  }

  async function signIn(email: string): Promise<string> {
    const response = await api.verifyCode(email, await receiveCode(email));
    expect(response).toMatchObject({ status: 200 });
    return response.body.token;
  }

  return {
    url,
    api,
    databaseUrl,
    mailCatcher,
    logLines,
    receiveCode,
    signIn,
    advanceClock(milliseconds: number) {
      nowMs += milliseconds;
    },
    close: () => server.close(),
  };
}
