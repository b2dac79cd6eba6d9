// Google takes up to two requests, and the app stops waiting after 10 s.
const STORE_TIMEOUT_MS = 4000;

interface StoreResponse {
  status: number;
  /** Undefined if the response is not JSON. */
  body: unknown;
}

export async function sendStoreRequest(url: string, init: RequestInit): Promise<StoreResponse> {
  const response = await fetch(url, { ...init, signal: AbortSignal.timeout(STORE_TIMEOUT_MS) });
  const text = await response.text();
  try {
    return { status: response.status, body: JSON.parse(text) };
  } catch {
    return { status: response.status, body: undefined };
  }
}
