import { createApiClient, EMAIL, OTHER_EMAIL } from './helpers/apiClient';
import { startTestServer } from './helpers/testServer';

test.each([
  ['malformed JSON', `{"email": "${EMAIL}"`, 400, /JSON/],
  ['a missing body', undefined, 400, /body/],
  [
    'an oversized body',
    JSON.stringify({ email: EMAIL, padding: 'x'.repeat(20_000) }),
    413,
    /large/,
  ],
])('%s is rejected without mail', async (_title, body, status, message) => {
  const { api, mailCatcher } = await startTestServer();

  const response = await api.sendRequest('POST', '/auth/request-code', { body });

  expect(response).toMatchObject({
    status,
    body: { code: 'invalid_request', message: expect.stringMatching(message) },
  });
  expect(mailCatcher.mails).toEqual([]);
});

test.each([
  ['a header after a newline', `${EMAIL}\r\nBcc: ${OTHER_EMAIL}`],
  ['a trailing newline', `${EMAIL}\n`],
  ['comma-separated recipients', `${EMAIL},${OTHER_EMAIL}`],
  ['semicolon-separated recipients', `${EMAIL}; ${OTHER_EMAIL}`],
  ['an array of recipients', [EMAIL, OTHER_EMAIL]],
  ['a display name', `Learner <${EMAIL}>`],
  ['a NUL character', `\0${EMAIL}`],
  ['more than 254 characters', `${'a'.repeat(250)}@example.com`],
])('an email with %s is rejected without mail', async (_title, email) => {
  const { api, mailCatcher } = await startTestServer();

  expect(await api.requestCode(email)).toMatchObject({
    status: 400,
    body: { code: 'invalid_request', message: expect.stringContaining('body/email') },
  });
  expect(mailCatcher.mails).toEqual([]);
});

test('malformed codes use no attempts', async () => {
  const { api, receiveCode } = await startTestServer();
  const code = await receiveCode(EMAIL);

  for (const malformedCode of ['12345', '1234567', 'abcdef', '123456\n', 123456]) {
    expect(await api.verifyCode(EMAIL, malformedCode)).toMatchObject({ status: 400 });
  }

  expect(await api.verifyCode(EMAIL, code)).toMatchObject({ status: 200 });
});

test.each([
  ['an unknown store', 'amazon', 'receipt'],
  ['an empty receipt', 'google', ''],
  ['a relative path as its receipt', 'google', '..'],
])('a purchase with %s gives 400', async (_title, store, receipt) => {
  const { api, signIn } = await startTestServer();

  expect((await api.submitPurchase(await signIn(EMAIL), store, receipt)).status).toBe(400);
});

test('an unsupported content type gives 415', async () => {
  const { url } = await startTestServer();
  const api = createApiClient(url, { 'Content-Type': 'application/xml' });

  expect(await api.requestCode(EMAIL)).toMatchObject({
    status: 415,
    body: { code: 'invalid_request' },
  });
});

test('an unknown route gives not_found', async () => {
  const { api } = await startTestServer();

  expect(await api.sendRequest('GET', '/quiz')).toMatchObject({
    status: 404,
    body: { code: 'not_found' },
  });
});
