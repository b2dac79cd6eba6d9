import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/server/src/time';

import { createApiClient, EMAIL } from './helpers/apiClient';
import { getWrongCode, startTestServer } from './helpers/testServer';

type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Requests a code, guesses wrong `attemptCount` times and returns the right code. */
async function failAttempts({ api, receiveCode }: TestServer, attemptCount: number) {
  const code = await receiveCode(EMAIL);
  for (let index = 0; index < attemptCount; index += 1) {
    await api.verifyCode(EMAIL, getWrongCode(code));
  }
  return code;
}

/** Makes 20 failed attempts over 4 hours, and returns a code that has one attempt left. */
async function reachDailyFailureLimit(server: TestServer) {
  for (let index = 0; index < 4; index += 1) {
    await failAttempts(server, 4);
    server.advanceClock(HOUR_MS);
  }
  return failAttempts(server, 4);
}

async function reachIpLimit(api: TestServer['api']) {
  for (let index = 0; index < 120; index += 1) {
    await api.requestCode('invalid');
  }
}

describe('limits per email address', () => {
  test('the fifth attempt can succeed', async () => {
    const server = await startTestServer();
    const code = await failAttempts(server, 4);

    expect(await server.api.verifyCode(EMAIL, code)).toMatchObject({ status: 200 });
  });

  test('the right code is rejected after five failed attempts', async () => {
    const server = await startTestServer();
    const code = await failAttempts(server, 5);

    expect((await server.api.verifyCode(EMAIL, code)).body.code).toBe('code_expired');
  });

  test('a second code within a minute is refused without mail', async () => {
    const { api, mailCatcher, advanceClock } = await startTestServer();
    await api.requestCode(EMAIL);
    advanceClock(15_000);

    const response = await api.requestCode(EMAIL.toUpperCase());

    expect(response).toMatchObject({
      status: 429,
      retryAfter: '45',
      body: { code: 'rate_limited' },
    });
    expect(mailCatcher.mails).toHaveLength(1);
  });

  test('a sixth code is refused until the first is an hour old', async () => {
    const { api, receiveCode, advanceClock } = await startTestServer();
    for (let index = 0; index < 5; index += 1) {
      await receiveCode(EMAIL);
      advanceClock(MINUTE_MS);
    }

    expect(await api.requestCode(EMAIL)).toMatchObject({ status: 429, retryAfter: `${55 * 60}` });
    advanceClock(55 * MINUTE_MS);
    expect(await api.requestCode(EMAIL)).toMatchObject({ status: 204 });
  });

  test('20 failed attempts block even the right code', async () => {
    const server = await startTestServer();
    const code = await reachDailyFailureLimit(server);

    const response = await server.api.verifyCode(EMAIL, code);

    expect(response).toMatchObject({ status: 429, retryAfter: `${20 * 3600}` });
  });

  test('20 failed attempts block new codes until the first is a day old', async () => {
    const server = await startTestServer();
    await reachDailyFailureLimit(server);

    server.advanceClock(DAY_MS - 4 * HOUR_MS - 1);
    expect(await server.api.requestCode(EMAIL)).toMatchObject({ status: 429 });
    server.advanceClock(1);
    expect(await server.api.requestCode(EMAIL)).toMatchObject({ status: 204 });
  });

  test('deleting the account does not reset the limits', async () => {
    const { api, signIn } = await startTestServer();
    await api.deleteAccount(await signIn(EMAIL));

    expect(await api.requestCode(EMAIL)).toMatchObject({ status: 429 });
  });
});

describe('limits per IP address', () => {
  test('a class of 40 can sign in at once', async () => {
    const { signIn } = await startTestServer();
    const emails = Array.from({ length: 40 }, (_, index) => `student${index}@example.com`);

    const tokens = await Promise.all(emails.map(signIn));

    expect(new Set(tokens).size).toBe(40);
  });

  test('code request 121 within a minute is refused', async () => {
    const { api } = await startTestServer();
    await reachIpLimit(api);

    expect(await api.requestCode(EMAIL)).toMatchObject({
      status: 429,
      retryAfter: expect.stringMatching(/^\d+$/),
      body: { code: 'rate_limited' },
    });
  });

  test('X-Forwarded-For is ignored without TRUSTED_PROXIES', async () => {
    const { api, url } = await startTestServer();
    await reachIpLimit(api);

    const otherClient = createApiClient(url, { 'X-Forwarded-For': '192.0.2.2' });

    expect(await otherClient.requestCode(EMAIL)).toMatchObject({ status: 429 });
  });

  test('clients behind a trusted proxy have separate limits', async () => {
    const { url } = await startTestServer({ variables: { TRUSTED_PROXIES: '127.0.0.0/8' } });
    await reachIpLimit(createApiClient(url, { 'X-Forwarded-For': '192.0.2.1' }));

    const otherClient = createApiClient(url, { 'X-Forwarded-For': '192.0.2.2' });

    expect(await otherClient.requestCode(EMAIL)).toMatchObject({ status: 204 });
  });
});
