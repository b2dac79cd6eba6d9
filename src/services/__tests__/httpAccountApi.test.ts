import { once } from 'node:events';
import { createServer, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import type { AccountApi } from '../accountApi';
import { createHttpAccountApi } from '../httpAccountApi';

const NOW = new Date('2027-01-08T12:00Z');
const clock = { getNow: () => NOW };

const EMAIL = 'learner@example.com';
const SESSION = { token: 'secret-token', userId: 'user-1', email: EMAIL };
const PROOF = { store: 'google', receipt: 'purchase-token' } as const;
const ENTITLEMENT = {
  isPro: true,
  productId: 'terrapin_pro_yearly',
  expiresAt: '2028-01-08T12:00:00.000Z',
};

let server: Server | undefined;

async function startServer(sendResponse: (response: ServerResponse) => void) {
  const requests: object[] = [];
  server = createServer(async (request, response) => {
    const body = await text(request);
    requests.push({
      route: `${request.method} ${request.url}`,
      authorization: request.headers.authorization,
      body: body ? JSON.parse(body) : undefined,
    });
    sendResponse(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return { api: createHttpAccountApi(`http://127.0.0.1:${port}`, clock), requests };
}

function startJsonServer(status: number, body?: unknown, headers = {}) {
  return startServer((response) => {
    response.writeHead(status, { 'Content-Type': 'application/json', ...headers });
    response.end(JSON.stringify(body));
  });
}

afterEach(() => {
  server?.closeAllConnections();
  server?.close();
  jest.restoreAllMocks();
});

describe('requests', () => {
  const authorization = 'Bearer secret-token';

  test.each([
    {
      callApi: (api: AccountApi) => api.requestCode(EMAIL),
      expected: { route: 'POST /auth/request-code', body: { email: EMAIL } },
    },
    {
      callApi: (api: AccountApi) => api.verifyCode(EMAIL, '123456'),
      responseBody: SESSION,
      expected: { route: 'POST /auth/verify', body: { email: EMAIL, code: '123456' } },
    },
    {
      callApi: (api: AccountApi) => api.signOut(SESSION.token),
      expected: { route: 'POST /auth/signout', authorization, body: {} },
    },
    {
      callApi: (api: AccountApi) => api.getEntitlement(SESSION.token),
      responseBody: ENTITLEMENT,
      expected: { route: 'GET /entitlement', authorization },
    },
    {
      callApi: (api: AccountApi) => api.submitPurchase(SESSION.token, PROOF),
      responseBody: ENTITLEMENT,
      expected: { route: 'POST /entitlement', authorization, body: PROOF },
    },
    {
      callApi: (api: AccountApi) => api.deleteAccount(SESSION.token),
      expected: { route: 'DELETE /account', authorization },
    },
  ])('sends $expected.route', async ({ callApi, responseBody, expected }) => {
    const { api, requests } = await startJsonServer(responseBody ? 200 : 204, responseBody);

    await callApi(api);

    expect(requests).toEqual([expected]);
  });
});

describe('successful responses', () => {
  test('verifyCode returns the session', async () => {
    const { api } = await startJsonServer(200, SESSION);

    expect(await api.verifyCode(EMAIL, '123456')).toEqual(SESSION);
  });

  test('getEntitlement sets lastCheckedAt from the clock', async () => {
    const { api } = await startJsonServer(200, ENTITLEMENT);

    const entitlement = await api.getEntitlement(SESSION.token);

    expect(entitlement).toEqual({ ...ENTITLEMENT, lastCheckedAt: NOW.toISOString() });
  });

  test('an expiresAt with an offset is converted to UTC', async () => {
    const { api } = await startJsonServer(200, {
      ...ENTITLEMENT,
      expiresAt: '2028-01-08T13:00:00+01:00',
    });

    expect(await api.getEntitlement(SESSION.token)).toMatchObject(ENTITLEMENT);
  });
});

describe('failures', () => {
  const unavailableError = { code: 'unavailable' };

  test.each([
    [401, 'wrong_code', 'wrong_code'],
    [401, 'unauthorized', 'unauthorized'],
    [401, 'code_from_a_proxy', 'unavailable'],
    [409, 'purchase_claimed', 'purchase_claimed'],
    [500, 'internal_error', 'unavailable'],
    [503, 'service_unavailable', 'unavailable'],
  ])('status %i with code %s rejects as %s', async (status, code, expectedCode) => {
    const { api } = await startJsonServer(status, { code });

    await expect(api.getEntitlement(SESSION.token)).rejects.toMatchObject({ code: expectedCode });
  });

  test('status 429 sets retryAfterSeconds from Retry-After', async () => {
    const { api } = await startJsonServer(429, { code: 'rate_limited' }, { 'Retry-After': '42' });

    await expect(api.requestCode(EMAIL)).rejects.toMatchObject({ retryAfterSeconds: 42 });
  });

  test('an invalid expiresAt rejects as unavailable', async () => {
    const { api } = await startJsonServer(200, { ...ENTITLEMENT, expiresAt: 'next year' });

    await expect(api.getEntitlement(SESSION.token)).rejects.toMatchObject(unavailableError);
  });

  test("a captive portal's page with status 200 rejects as unavailable", async () => {
    const { api } = await startServer((response) => response.end('<html>Hotel Wi-Fi</html>'));

    await expect(api.requestCode(EMAIL)).rejects.toMatchObject(unavailableError);
  });

  test('the error message for a malformed body omits its values', async () => {
    const { api } = await startJsonServer(200, SESSION.token);

    await expect(api.verifyCode(EMAIL, '123456')).rejects.toMatchObject({
      message: 'POST /auth/verify returned a malformed body',
    });
  });

  test('a dropped connection rejects as unavailable', async () => {
    const { api } = await startServer((response) => response.destroy());

    await expect(api.requestCode(EMAIL)).rejects.toMatchObject(unavailableError);
  });

  test('a 10 s abort signal ends a response that never completes', async () => {
    const controller = new AbortController();
    const timeoutSpy = jest.spyOn(AbortSignal, 'timeout').mockReturnValue(controller.signal);
    const { api } = await startServer((response) => response.write('{', () => controller.abort()));

    await expect(api.requestCode(EMAIL)).rejects.toMatchObject(unavailableError);
    expect(timeoutSpy).toHaveBeenCalledWith(10_000);
  });

  test('a missing baseUrl rejects with the name of the variable', async () => {
    const api = createHttpAccountApi(undefined, clock);

    await expect(api.requestCode(EMAIL)).rejects.toThrow('EXPO_PUBLIC_API_URL is not set');
  });
});
