import axios, { type AxiosResponse, isAxiosError } from 'axios';
import * as v from 'valibot';

import { accountSessionSchema } from '@/src/types/account';
import type { Entitlement } from '@/src/types/entitlement';

import { type AccountApi, AccountApiError, SERVER_ERROR_CODES } from './accountApi';
import type { Clock } from './clock';

const REQUEST_TIMEOUT_MS = 10_000;

const emptyBodySchema = v.literal('');
const errorBodySchema = v.object({ code: v.picklist(SERVER_ERROR_CODES) });
const entitlementBodySchema = v.object({
  isPro: v.boolean(),
  productId: v.nullable(v.string()),
  // The entitlement record accepts only the form that `toISOString` returns.
  expiresAt: v.nullable(
    v.pipe(
      v.string(),
      v.isoTimestamp(),
      v.transform((timestamp) => new Date(timestamp).toISOString()),
    ),
  ),
});

interface ApiRequest {
  method: 'GET' | 'POST' | 'DELETE';
  url: string;
  token?: string;
  data?: object;
}

/** `AccountApi` over HTTP. With no `baseUrl`, the server is unavailable. */
export function createHttpAccountApi(baseUrl: string | undefined, clock: Clock): AccountApi {
  async function sendRequest<Body>(
    request: ApiRequest,
    bodySchema: v.GenericSchema<Body>,
  ): Promise<Body> {
    const route = `${request.method} ${request.url}`;
    if (!baseUrl) {
      throw new AccountApiError('unavailable', `${route} failed: EXPO_PUBLIC_API_URL is not set`);
    }
    const response = await fetchResponse(baseUrl, request).catch((error: unknown) => {
      throw toAccountApiError(error, route);
    });
    // Valibot's messages quote the received values, which can include the token.
    const body = v.safeParse(bodySchema, response.data);
    if (!body.success) {
      throw new AccountApiError('unavailable', `${route} returned a malformed body`);
    }
    return body.output;
  }

  async function requestEntitlement(request: ApiRequest): Promise<Entitlement> {
    const body = await sendRequest(request, entitlementBodySchema);
    return { ...body, lastCheckedAt: clock.getNow().toISOString() };
  }

  return {
    async requestCode(email) {
      const data = { email };
      await sendRequest({ method: 'POST', url: '/auth/request-code', data }, emptyBodySchema);
    },
    verifyCode(email, code) {
      const data = { email, code };
      return sendRequest({ method: 'POST', url: '/auth/verify', data }, accountSessionSchema);
    },
    async signOut(token) {
      // Without `data`, axios sends a form Content-Type, which the server refuses.
      await sendRequest({ method: 'POST', url: '/auth/signout', token, data: {} }, emptyBodySchema);
    },
    getEntitlement(token) {
      return requestEntitlement({ method: 'GET', url: '/entitlement', token });
    },
    submitPurchase(token, proof) {
      return requestEntitlement({ method: 'POST', url: '/entitlement', token, data: proof });
    },
    async deleteAccount(token) {
      await sendRequest({ method: 'DELETE', url: '/account', token }, emptyBodySchema);
    },
  };
}

function fetchResponse(baseUrl: string, request: ApiRequest): Promise<AxiosResponse<unknown>> {
  const { token, ...config } = request;
  return axios.request({
    ...config,
    baseURL: baseUrl,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    // `timeout` can restart whenever data arrives; the signal bounds the whole request.
    timeout: REQUEST_TIMEOUT_MS,
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
}

function toAccountApiError(error: unknown, route: string): AccountApiError {
  if (!isAxiosError(error)) {
    return new AccountApiError('unavailable', `${route} failed: ${String(error)}`);
  }
  if (!error.response) {
    return new AccountApiError('unavailable', `${route} received no response: ${error.code}`);
  }
  const { data, headers, status } = error.response;
  const code = v.is(errorBodySchema, data) ? data.code : 'unavailable';
  const retryAfterSeconds = Number(headers['retry-after']) || undefined;
  return new AccountApiError(code, `${route} returned ${status} (${code})`, retryAfterSeconds);
}
