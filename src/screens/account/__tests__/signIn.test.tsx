import { act, fireEvent, screen } from '@testing-library/react-native';

import { enterText, pressButton } from '@/test/helpers/interactions';
import { renderApp } from '@/test/helpers/renderApp';
import { enterCode, openSignIn, submitEmail } from '@/test/helpers/signIn';
import { delayNextResponse, EMAIL } from '@/test/helpers/subscriptionStores';

const FAILURE_MESSAGE = "Couldn't sign in, try again";

async function renderEmailScreen() {
  const { services } = await renderApp();
  await openSignIn();
  return services;
}

async function renderCodeScreen() {
  const services = await renderEmailScreen();
  await submitEmail();
  return services;
}

async function advanceSeconds(clock, seconds: number) {
  clock.advance({ seconds });
  await act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
}

describe('the email screen', () => {
  test('sends the code to the trimmed, lowercase address', async () => {
    await renderEmailScreen();

    await submitEmail(' Learner@Example.com ');

    expect(screen.getByText('We sent a 6-digit code to learner@example.com')).toBeVisible();
  });

  test('explains an invalid address', async () => {
    await renderEmailScreen();

    await submitEmail('learner@');

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter an email address like/);
  });

  test.each([
    ['unavailable', undefined, ''],
    ['unauthorized', undefined, ''],
    ['invalid_request', undefined, '. Check the email address.'],
    ['rate_limited', 42, '. Too many tries, so wait a minute first.'],
    ['rate_limited', 1500, '. Too many tries, so wait 25 minutes first.'],
    ['rate_limited', 86_000, '. Too many tries, so wait 24 hours first.'],
  ] as const)('reports %s with retryAfterSeconds %s', async (code, seconds, expectedHint) => {
    const { accountApi } = await renderEmailScreen();
    accountApi.setFailure(code, seconds);

    await submitEmail();

    expect(screen.getByRole('alert')).toHaveTextContent(FAILURE_MESSAGE + expectedHint);
  });

  test('reports that the device is offline', async () => {
    const { network } = await renderEmailScreen();
    network.disconnect();

    await submitEmail();

    expect(screen.getByRole('alert')).toHaveTextContent(`${FAILURE_MESSAGE}. You're offline.`);
  });

  test('retries with the same address after a failure', async () => {
    const { accountApi } = await renderEmailScreen();
    accountApi.setFailure('unavailable');
    await submitEmail();
    accountApi.clearFailure();

    await pressButton('Send code');

    expect(screen.getByText(`We sent a 6-digit code to ${EMAIL}`)).toBeVisible();
  });

  test('does not open the code screen after the learner has left', async () => {
    const { accountApi } = await renderEmailScreen();
    const deliverResponse = delayNextResponse(accountApi, 'requestCode');
    await enterText('Email address', EMAIL);
    fireEvent.press(screen.getByRole('button', { name: 'Send code' }));

    await pressButton('Back');
    await act(deliverResponse);

    expect(screen.queryByText('Check your email')).toBeNull();
  });

  test('reuses a code that was sent less than a minute ago', async () => {
    const { accountApi } = await renderCodeScreen();
    accountApi.setFailure('rate_limited');
    await pressButton('Back');

    await pressButton('Send code');

    expect(screen.getByText('Check your email')).toBeVisible();
  });
});

describe('the code screen', () => {
  test('signs in with a pasted code that contains spaces', async () => {
    await renderCodeScreen();

    await enterCode(' 123 456 ');

    expect(screen.getByRole('button', { name: 'Sign out' })).toBeVisible();
  });

  test('explains an incomplete code', async () => {
    await renderCodeScreen();
    await enterCode('123');

    await pressButton('Sign in');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter all 6 digits.');
  });

  test.each([
    ['wrong_code', ". That code isn't right."],
    ['code_expired', '. That code no longer works, so ask for a new one.'],
    ['rate_limited', '. Too many tries, so wait a minute first.'],
    ['unavailable', ''],
  ] as const)('reports %s', async (code, expectedHint) => {
    const { accountApi } = await renderCodeScreen();
    accountApi.setFailure(code);

    await enterCode();

    expect(screen.getByRole('alert')).toHaveTextContent(FAILURE_MESSAGE + expectedHint);
  });

  test('reports a failure to save the token', async () => {
    const { tokenStore } = await renderCodeScreen();
    jest.spyOn(tokenStore, 'saveSession').mockRejectedValue(new Error('keychain unavailable'));

    await enterCode();

    expect(screen.getByRole('alert')).toHaveTextContent(FAILURE_MESSAGE);
  });

  test('does not resubmit a wrong code when a seventh digit is typed', async () => {
    const { accountApi } = await renderCodeScreen();
    const verifyCode = jest.spyOn(accountApi, 'verifyCode');

    await enterCode('000000');
    await enterCode('0000001');

    expect(verifyCode).toHaveBeenCalledTimes(1);
  });

  test('counts down to the next resend', async () => {
    const { clock } = await renderCodeScreen();

    await advanceSeconds(clock, 15);

    expect(screen.getByText('Ask for a new code in 45 seconds')).toBeVisible();
  });

  test('sends a new code after a minute', async () => {
    const { accountApi, clock } = await renderCodeScreen();
    const requestCode = jest.spyOn(accountApi, 'requestCode');
    await advanceSeconds(clock, 60);

    await pressButton('Send a new code');

    expect(requestCode).toHaveBeenCalledWith(EMAIL);
  });
});
