import { FAKE_SIGN_IN_CODE } from '@/dev/fakes/createFakeAccountApi';
import { flushWrites, launchStores } from '@/test/helpers/stores';

function getStoredNames({ storage }) {
  const { data } = JSON.parse(storage.values.get('diagnostics'));
  return data.map((entry) => entry.name);
}

async function logEvent({ stores }, name) {
  stores.diagnostics.getState().logEvent(name);
  await flushWrites();
}

async function setDiagnosticsEnabled({ stores }, diagnosticsEnabled) {
  stores.settings.getState().updateSettings({ diagnosticsEnabled });
  await flushWrites();
}

async function launchAndOptOut() {
  const app = await launchStores();
  await logEvent(app, 'beforeOptOut');
  await setDiagnosticsEnabled(app, false);
  return app;
}

test('the log continues after a relaunch', async () => {
  const app = await launchStores();
  await logEvent(app, 'first');

  const relaunched = await launchStores(app.storage.values);
  await logEvent(relaunched, 'second');

  expect(getStoredNames(relaunched)).toEqual(['first', 'second']);
});

test('opting out clears the stored log', async () => {
  expect(getStoredNames(await launchAndOptOut())).toEqual([]);
});

test('opting out stops events and errors', async () => {
  const app = await launchAndOptOut();

  app.stores.diagnostics.getState().logError('signIn', new Error('offline'));
  await logEvent(app, 'afterOptOut');

  expect(getStoredNames(app)).toEqual([]);
});

test('a launch clears the log of an app that was killed while opting out', async () => {
  const { storage } = await launchAndOptOut();
  const snapshot = storage.snapshots.find((values) => values.has('settings'));
  expect(snapshot.get('diagnostics')).toContain('beforeOptOut');

  expect(getStoredNames(await launchStores(snapshot))).toEqual([]);
});

test('opting in again starts a new log', async () => {
  const app = await launchAndOptOut();

  await setDiagnosticsEnabled(app, true);
  await logEvent(app, 'afterOptIn');

  expect(getStoredNames(app)).toEqual(['afterOptIn']);
});

test('a failed and a successful sign-in store no email address, code or token', async () => {
  const app = await launchStores();
  const { requestCode, signIn } = app.stores.account.getState();

  await requestCode('ada@example.com');
  await expect(signIn('ada@example.com', '654321')).rejects.toThrow();
  await signIn('ada@example.com', FAKE_SIGN_IN_CODE);
  await flushWrites();

  const { token } = app.stores.account.getState().session;
  const secrets = ['example.com', '654321', FAKE_SIGN_IN_CODE, token];
  const storedText = [...app.storage.values.values()].join();
  expect(getStoredNames(app)).toEqual(['requestCodeSucceeded', 'signIn', 'signInSucceeded']);
  expect(secrets.filter((secret) => storedText.includes(secret))).toEqual([]);
});
