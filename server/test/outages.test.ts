import { MINUTE_MS } from '@/server/src/time';

import { EMAIL } from './helpers/apiClient';
import { startTcpProxy } from './helpers/tcpProxy';
import { runSql } from './helpers/temporaryDatabase';
import { prepareTestDatabase } from './helpers/testDatabase';
import { startTestMailCatcher, startTestServer } from './helpers/testServer';
import { waitUntil } from './helpers/waitUntil';

const UNAVAILABLE = { status: 503, body: { code: 'service_unavailable' } };

async function startWithSmtpProxy() {
  const mailCatcher = await startTestMailCatcher();
  const proxy = await startTcpProxy(mailCatcher.url);
  return { proxy, ...(await startTestServer({ mailCatcher, variables: { SMTP_URL: proxy.url } })) };
}

async function startWithDatabaseProxy() {
  const proxy = await startTcpProxy(await prepareTestDatabase());
  return { proxy, ...(await startTestServer({ databaseUrl: proxy.url })) };
}

async function terminateBackends(databaseUrl: string) {
  await runSql(
    databaseUrl,
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity
     where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`,
  );
}

describe('SMTP', () => {
  test('an outage gives 503 and consumes no limit', async () => {
    const { api, proxy } = await startWithSmtpProxy();
    proxy.dropConnections();
    for (let index = 0; index < 6; index += 1) {
      expect(await api.requestCode(EMAIL)).toMatchObject(UNAVAILABLE);
    }

    proxy.forwardNewConnections();

    expect(await api.requestCode(EMAIL)).toMatchObject({ status: 204 });
  });

  test('a failed resend leaves the previous code valid', async () => {
    const { api, proxy, receiveCode, advanceClock } = await startWithSmtpProxy();
    const code = await receiveCode(EMAIL);
    advanceClock(MINUTE_MS);
    proxy.dropConnections();
    await api.requestCode(EMAIL);

    expect(await api.verifyCode(EMAIL, code)).toMatchObject({ status: 200 });
  });

  test('a server that never answers gives 503', async () => {
    const { api, proxy } = await startWithSmtpProxy();
    proxy.stallConnections();

    expect(await api.requestCode(EMAIL)).toMatchObject(UNAVAILABLE);
  });

  test('a slow server leaves database connections for the other routes', async () => {
    let isSlow = true;
    const mailCatcher = await startTestMailCatcher({ onMail: () => waitUntil(() => !isSlow) });
    const { api } = await startTestServer({ mailCatcher });
    const requests = Array.from({ length: 12 }, (_, index) => api.requestCode(`${index}${EMAIL}`));
    await waitUntil(() => mailCatcher.mails.length >= 10);

    const { status } = await api.getHealth();
    const mailCount = mailCatcher.mails.length;
    isSlow = false;
    await Promise.all(requests);

    expect({ status, mailCount }).toEqual({ status: 200, mailCount: 10 });
  });

  test('a rejected recipient gives 400', async () => {
    const mailCatcher = await startTestMailCatcher({
      onRecipient: (_address, _session, callback) => callback(new Error('No such mailbox')),
    });
    const { api } = await startTestServer({ mailCatcher });

    expect(await api.requestCode(EMAIL)).toMatchObject({ status: 400 });
  });
});

describe('PostgreSQL', () => {
  test('an outage gives 503 on every route', async () => {
    const { api, proxy, signIn } = await startWithDatabaseProxy();
    const token = await signIn(EMAIL);
    proxy.dropConnections();

    expect(await api.getHealth()).toMatchObject(UNAVAILABLE);
    expect(await api.requestCode(EMAIL)).toMatchObject(UNAVAILABLE);
    expect(await api.verifyCode(EMAIL, '123456')).toMatchObject(UNAVAILABLE);
    expect(await api.getEntitlement(token)).toMatchObject(UNAVAILABLE);
    expect(await api.submitPurchase(token, 'apple', 'receipt')).toMatchObject(UNAVAILABLE);
    expect(await api.signOut(token)).toMatchObject(UNAVAILABLE);
    expect(await api.deleteAccount(token)).toMatchObject(UNAVAILABLE);
  });

  test('an outage consumes no attempts and ends without a restart', async () => {
    const { api, proxy, receiveCode } = await startWithDatabaseProxy();
    const code = await receiveCode(EMAIL);
    proxy.dropConnections();
    for (let index = 0; index < 6; index += 1) {
      await api.verifyCode(EMAIL, code);
    }

    proxy.forwardNewConnections();

    expect(await api.verifyCode(EMAIL, code)).toMatchObject({ status: 200 });
  });

  test('a connection lost during a code request consumes no limit', async () => {
    const databaseUrl = await prepareTestDatabase();
    const onMail = jest.fn().mockImplementationOnce(() => terminateBackends(databaseUrl));
    const mailCatcher = await startTestMailCatcher({ onMail });
    const { api } = await startTestServer({ databaseUrl, mailCatcher });

    expect(await api.requestCode(EMAIL)).toMatchObject(UNAVAILABLE);
    expect(await api.requestCode(EMAIL)).toMatchObject({ status: 204 });
  });

  test('a connection that stops answering is replaced', async () => {
    const { api, proxy } = await startWithDatabaseProxy();
    proxy.stallConnections();
    expect(await api.getHealth()).toMatchObject(UNAVAILABLE);

    proxy.forwardNewConnections();

    expect(await api.getHealth()).toMatchObject({ status: 200, body: { status: 'ok' } });
  });

  test('a failed query gives 500 without its details', async () => {
    const { api, databaseUrl } = await startTestServer();
    await runSql(databaseUrl, 'drop table sessions');

    expect(await api.getEntitlement('token')).toMatchObject({
      status: 500,
      body: { code: 'internal_error', message: 'Internal server error' },
    });
  });
});
