export const EMAIL = 'learner@example.com';
export const OTHER_EMAIL = 'other@example.com';
export const NOT_PRO = { isPro: false, productId: null, expiresAt: null };

export function createApiClient(baseUrl: string, defaultHeaders: Record<string, string> = {}) {
  async function sendRequest(
    method: string,
    path: string,
    { body, token }: { body?: string; token?: string } = {},
  ) {
    const headers = {
      ...(body && { 'Content-Type': 'application/json' }),
      ...(token && { Authorization: `Bearer ${token}` }),
      ...defaultHeaders,
    };
    const response = await fetch(baseUrl + path, { method, headers, body });
    const text = await response.text();
    return {
      status: response.status,
      retryAfter: response.headers.get('Retry-After'),
      body: text ? JSON.parse(text) : undefined,
    };
  }

  return {
    sendRequest,
    requestCode: (email: unknown) =>
      sendRequest('POST', '/auth/request-code', { body: JSON.stringify({ email }) }),
    verifyCode: (email: string, code: unknown) =>
      sendRequest('POST', '/auth/verify', { body: JSON.stringify({ email, code }) }),
    signOut: (token: string) => sendRequest('POST', '/auth/signout', { token }),
    deleteAccount: (token: string) => sendRequest('DELETE', '/account', { token }),
    getEntitlement: (token: string) => sendRequest('GET', '/entitlement', { token }),
    submitPurchase: (token: string, store: string, receipt: string) =>
      sendRequest('POST', '/entitlement', { token, body: JSON.stringify({ store, receipt }) }),
    getHealth: () => sendRequest('GET', '/health'),
  };
}
