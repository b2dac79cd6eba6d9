import { EMAIL } from './helpers/apiClient';
import { PURCHASE_TOKEN, startMockGooglePlay } from './helpers/mockGooglePlay';
import { runSql } from './helpers/temporaryDatabase';
import { startTestMailCatcher, startTestServer } from './helpers/testServer';

describe('the database', () => {
  test('holds neither the code nor the address of a code request', async () => {
    const { receiveCode, databaseUrl } = await startTestServer();
    const code = await receiveCode(EMAIL);

    const [row] = await runSql(databaseUrl, 'select * from sign_in_codes');

    expect(Object.values(row).join()).not.toContain(code);
    expect(Object.values(row).join()).not.toContain(EMAIL);
  });

  test('holds codes that are useless without HASH_SECRET', async () => {
    const { receiveCode, databaseUrl } = await startTestServer();
    const code = await receiveCode(EMAIL);

    const { api } = await startTestServer({
      databaseUrl,
      variables: { HASH_SECRET: 'x'.repeat(32) },
    });

    expect(await api.verifyCode(EMAIL, code)).toMatchObject({ status: 401 });
  });

  test('holds the SHA-256 hash of a token', async () => {
    const { signIn, databaseUrl } = await startTestServer();
    const token = await signIn(EMAIL);

    const rows = await runSql(
      databaseUrl,
      `select from sessions where token_hash = sha256('${token}')`,
    );

    expect(rows).toHaveLength(1);
  });
});

describe('the log', () => {
  test('has a JSON line for a request', async () => {
    const { api, logLines, close } = await startTestServer();
    await api.requestCode(EMAIL);
    await close();

    expect(logLines.map((line) => JSON.parse(line))).toContainEqual(
      expect.objectContaining({ method: 'POST', route: '/auth/request-code', statusCode: 204 }),
    );
  });

  test('holds no address, code, token or receipt', async () => {
    const googlePlay = await startMockGooglePlay();
    googlePlay.setError(PURCHASE_TOKEN, 500, 'backendError');
    const { api, signIn, mailCatcher, logLines } = await startTestServer({
      verifiers: { google: googlePlay.verifier },
      variables: { LOG_LEVEL: 'debug' },
    });
    const token = await signIn(EMAIL);
    await api.submitPurchase(token, 'google', PURCHASE_TOKEN);
    await api.sendRequest('POST', '/auth/verify', { body: `{"email": ${EMAIL}}` });

    for (const secret of [EMAIL, token, PURCHASE_TOKEN]) {
      expect(logLines.join()).not.toContain(secret);
    }
    expect(logLines.join().split(/\W/)).not.toContain(mailCatcher.getLatestCode(EMAIL));
  });

  test('omits the address that an SMTP error quotes', async () => {
    const mailCatcher = await startTestMailCatcher({
      onRecipient: ({ address }, _session, callback) =>
        callback(new Error(`${address} is unknown`)),
    });
    const { api, logLines } = await startTestServer({ mailCatcher });

    await api.requestCode(EMAIL);

    expect(logLines.join()).toContain('[recipient] is unknown');
    expect(logLines.join()).not.toContain(EMAIL);
  });
});
