import { DAY_MS, MINUTE_MS } from '@/server/src/time';

import { EMAIL, NOT_PRO, OTHER_EMAIL } from './helpers/apiClient';
import { runSql } from './helpers/temporaryDatabase';
import { getWrongCode, startTestServer } from './helpers/testServer';

const CODE_EXPIRED = { status: 401, body: { code: 'code_expired' } };
const UNAUTHORIZED = { status: 401, body: { code: 'unauthorized' } };

describe('sign-in codes', () => {
  test('the mailed code gives a 32-byte token', async () => {
    const { api, receiveCode } = await startTestServer();

    const { body } = await api.verifyCode(EMAIL, await receiveCode(EMAIL));

    expect(body).toEqual({ token: expect.any(String), userId: expect.any(String), email: EMAIL });
    expect(Buffer.from(body.token, 'base64url')).toHaveLength(32);
  });

  test('letter case and surrounding spaces in the address are ignored', async () => {
    const { api, mailCatcher } = await startTestServer();
    await api.requestCode('  Learner@Example.com ');

    const { body } = await api.verifyCode('LEARNER@EXAMPLE.COM', mailCatcher.getLatestCode(EMAIL));

    expect(body.email).toBe(EMAIL);
  });

  test('a second sign-in returns the same userId', async () => {
    const { api, receiveCode, advanceClock } = await startTestServer();
    const first = await api.verifyCode(EMAIL, await receiveCode(EMAIL));
    advanceClock(MINUTE_MS);

    const second = await api.verifyCode(EMAIL, await receiveCode(EMAIL));

    expect(second).toMatchObject({ status: 200, body: { userId: first.body.userId } });
  });

  test('a code works once', async () => {
    const { api, receiveCode } = await startTestServer();
    const code = await receiveCode(EMAIL);
    await api.verifyCode(EMAIL, code);

    expect(await api.verifyCode(EMAIL, code)).toMatchObject(CODE_EXPIRED);
  });

  test.each([
    ['works just before 10 minutes', 10 * MINUTE_MS - 1, { status: 200 }],
    ['expires after 10 minutes', 10 * MINUTE_MS, CODE_EXPIRED],
  ])('a code %s', async (_title, elapsedMs, expected) => {
    const { api, receiveCode, advanceClock } = await startTestServer();
    const code = await receiveCode(EMAIL);
    advanceClock(elapsedMs);

    expect(await api.verifyCode(EMAIL, code)).toMatchObject(expected);
  });

  test('a replaced code stays invalid after its replacement is used', async () => {
    const { api, receiveCode, signIn, advanceClock } = await startTestServer();
    const replacedCode = await receiveCode(EMAIL);
    advanceClock(MINUTE_MS);
    await signIn(EMAIL);

    expect(await api.verifyCode(EMAIL, replacedCode)).toMatchObject(CODE_EXPIRED);
  });

  test('a code does not work for another address', async () => {
    const { api, receiveCode } = await startTestServer();

    expect(await api.verifyCode(OTHER_EMAIL, await receiveCode(EMAIL))).toMatchObject(CODE_EXPIRED);
  });

  test('replies are the same with and without an account', async () => {
    const { api, mailCatcher, signIn, advanceClock } = await startTestServer();
    await signIn(EMAIL);
    advanceClock(MINUTE_MS);
    const collectReplies = async (email: string) => [
      await api.verifyCode(email, '123456'),
      await api.requestCode(email),
      await api.requestCode(email),
      await api.verifyCode(email, getWrongCode(mailCatcher.getLatestCode(email))),
    ];

    expect(await collectReplies(EMAIL)).toEqual(await collectReplies(OTHER_EMAIL));
  });
});

describe('tokens', () => {
  test('a new account is not Pro', async () => {
    const { api, signIn } = await startTestServer();

    expect((await api.getEntitlement(await signIn(EMAIL))).body).toEqual(NOT_PRO);
  });

  test.each([
    ['missing', ''],
    ['unknown', 'unknown-token'],
  ])('every account route rejects a token that is %s', async (_title, token) => {
    const { api } = await startTestServer();

    expect(await api.getEntitlement(token)).toMatchObject(UNAUTHORIZED);
    expect(await api.submitPurchase(token, 'apple', 'receipt')).toMatchObject(UNAUTHORIZED);
    expect(await api.deleteAccount(token)).toMatchObject(UNAUTHORIZED);
  });

  test('a token expires after 365 days', async () => {
    const { api, signIn, advanceClock } = await startTestServer();
    const token = await signIn(EMAIL);
    advanceClock(365 * DAY_MS);

    expect(await api.getEntitlement(token)).toMatchObject(UNAUTHORIZED);
    expect(await api.deleteAccount(token)).toMatchObject(UNAUTHORIZED);
  });

  test('sign-out revokes only its own token', async () => {
    const { api, signIn, advanceClock } = await startTestServer();
    const phoneToken = await signIn(EMAIL);
    advanceClock(MINUTE_MS);
    const tabletToken = await signIn(EMAIL);

    await api.signOut(phoneToken);

    expect(await api.getEntitlement(phoneToken)).toMatchObject(UNAUTHORIZED);
    expect(await api.getEntitlement(tabletToken)).toMatchObject({ status: 200 });
  });

  test('sign-out succeeds for an unknown token', async () => {
    const { api } = await startTestServer();

    expect(await api.signOut('unknown-token')).toMatchObject({ status: 204 });
  });
});

describe('account deletion', () => {
  test('revokes the tokens of other devices', async () => {
    const { api, signIn, advanceClock } = await startTestServer();
    const phoneToken = await signIn(EMAIL);
    advanceClock(MINUTE_MS);

    await api.deleteAccount(await signIn(EMAIL));

    expect(await api.getEntitlement(phoneToken)).toMatchObject(UNAUTHORIZED);
  });

  test('removes only that account', async () => {
    const { api, signIn, databaseUrl } = await startTestServer();
    await signIn(OTHER_EMAIL);

    await api.deleteAccount(await signIn(EMAIL));

    expect(await runSql(databaseUrl, 'select email from accounts')).toEqual([
      { email: OTHER_EMAIL },
    ]);
  });
});
