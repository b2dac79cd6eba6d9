import { EMAIL } from './apiClient';
import { PURCHASE_TOKEN, startMockGooglePlay } from './mockGooglePlay';
import { startTestServer } from './testServer';

/** A signed-in account, and an active PURCHASE_TOKEN that it has not submitted yet. */
export async function setUpGoogleAccount() {
  const googlePlay = await startMockGooglePlay();
  googlePlay.setSubscription(PURCHASE_TOKEN);
  const server = await startTestServer({ verifiers: { google: googlePlay.verifier } });
  return { ...server, googlePlay, token: await server.signIn(EMAIL) };
}
