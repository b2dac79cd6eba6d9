import { FAKE_SIGN_IN_CODE } from '@/dev/fakes/createFakeAccountApi';

import { enterText, openTab, pressButton } from './interactions';
import { EMAIL } from './subscriptionStores';

export async function openSignIn() {
  await openTab('Settings');
  await pressButton(/^Sign in/);
}

export async function submitEmail(email = EMAIL) {
  await enterText('Email address', email);
  await pressButton('Send code');
}

export function enterCode(code = FAKE_SIGN_IN_CODE) {
  return enterText('Sign-in code', code);
}

export async function signIn(email = EMAIL) {
  await openSignIn();
  await submitEmail(email);
  await enterCode();
}
