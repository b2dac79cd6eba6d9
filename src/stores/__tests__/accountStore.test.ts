import { createFakeKeyValueStorage } from '@/dev/fakes/createFakeKeyValueStorage';
import { createFakeServices } from '@/dev/fakes/createFakeServices';
import { AccountApiError } from '@/src/services/accountApi';
import { flushWrites } from '@/test/helpers/stores';
import {
  createSecondDeviceServices,
  delayNextResponse,
  EMAIL,
  launchDevice,
} from '@/test/helpers/subscriptionStores';

const PRODUCT_ID = 'terrapin_pro_yearly';

async function launchDeviceWithProAccount() {
  const device = await launchDevice(await createSecondDeviceServices());
  await device.signIn();
  return device;
}

async function launchSubscribedDevice() {
  const services = createFakeServices();
  services.billing.setPro(true);
  return launchDevice(services);
}

function getServerEntitlement({ services, getAccount }) {
  return services.accountApi.getEntitlement(getAccount().session.token);
}

describe('purchase submission', () => {
  test('submits a purchase made before sign-in', async () => {
    const device = await launchSubscribedDevice();

    await device.signIn();

    expect(await getServerEntitlement(device)).toMatchObject({ productId: PRODUCT_ID });
  });

  test('submits a purchase made after sign-in', async () => {
    const device = await launchDevice();
    await device.signIn();

    await device.getSubscription().purchaseProduct(PRODUCT_ID);
    await flushWrites();

    expect(await getServerEntitlement(device)).toMatchObject({ productId: PRODUCT_ID });
  });

  test('repeats a failed submission at the next check', async () => {
    const device = await launchSubscribedDevice();
    const submitPurchase = jest.spyOn(device.services.accountApi, 'submitPurchase');
    submitPurchase.mockRejectedValueOnce(new Error('status 503'));
    await device.signIn();

    await device.getSubscription().checkEntitlements();

    expect(await getServerEntitlement(device)).toMatchObject({ productId: PRODUCT_ID });
  });

  test('a 409 sets isPurchaseClaimed', async () => {
    const { getAccount, signIn } = await launchSubscribedDevice();
    await signIn();
    await getAccount().signOut();

    await signIn('other@example.com');

    expect(getAccount().isPurchaseClaimed).toBe(true);
  });

  test("a 409 keeps the store's entitlement", async () => {
    const { getAccount, isPro, signIn } = await launchSubscribedDevice();
    await signIn();
    await getAccount().signOut();

    await signIn('other@example.com');

    expect(isPro()).toBe(true);
  });

  test('an accepted submission clears isPurchaseClaimed', async () => {
    const { services, getAccount, signIn } = await launchSubscribedDevice();
    const conflictError = new AccountApiError('purchase_claimed', 'status 409');
    jest.spyOn(services.accountApi, 'submitPurchase').mockRejectedValueOnce(conflictError);
    await signIn();

    await getAccount().syncAccountEntitlement();

    expect(getAccount().isPurchaseClaimed).toBe(false);
  });
});

describe('syncAccountEntitlement', () => {
  test.each(['unavailable', 'rate_limited', 'unauthorized'] as const)(
    'keeps the cached entitlement after the error %s',
    async (errorCode) => {
      const { services, getAccount, isPro } = await launchDeviceWithProAccount();
      services.accountApi.setFailure(errorCode);

      await getAccount().syncAccountEntitlement();

      expect(isPro()).toBe(true);
    },
  );

  test('deletes the token after a 401', async () => {
    const { services, getAccount } = await launchDeviceWithProAccount();
    services.accountApi.setFailure('unauthorized');

    await getAccount().syncAccountEntitlement();

    expect(await services.tokenStore.loadSession()).toBeNull();
  });

  test('keeps the session while the server is unavailable', async () => {
    const { services, getAccount } = await launchDeviceWithProAccount();
    services.accountApi.setFailure('unavailable');

    await getAccount().syncAccountEntitlement();

    expect(getAccount().session).toMatchObject({ email: EMAIL });
  });

  test('discards a response that arrives after sign-out', async () => {
    const { services, getAccount, isPro } = await launchDeviceWithProAccount();
    const deliverResponse = delayNextResponse(services.accountApi, 'getEntitlement');
    void getAccount().syncAccountEntitlement();

    await getAccount().signOut();
    await deliverResponse();

    expect(isPro()).toBe(false);
  });

  test('ignores a late 401 for a previous token', async () => {
    const { services, getAccount, signIn } = await launchDeviceWithProAccount();
    await services.accountApi.signOut(getAccount().session.token);
    const deliverResponse = delayNextResponse(services.accountApi, 'getEntitlement');
    void getAccount().syncAccountEntitlement();

    await getAccount().signOut();
    await signIn();
    await deliverResponse();

    expect(getAccount().session).toMatchObject({ email: EMAIL });
  });
});

describe('loadSession', () => {
  test('restores Pro after a reinstall that keeps the keychain', async () => {
    const { services } = await launchDeviceWithProAccount();

    const device = await launchDevice({
      ...services,
      keyValueStorage: createFakeKeyValueStorage(),
    });

    expect(device.isPro()).toBe(true);
  });

  test('keeps the cached entitlement when the keychain is unreadable', async () => {
    const { services } = await launchDeviceWithProAccount();
    jest.spyOn(services.tokenStore, 'loadSession').mockRejectedValue(new Error('device locked'));

    const device = await launchDevice(services);

    expect(device.isPro()).toBe(true);
  });
});

describe.each(['signOut', 'deleteAccount'] as const)('%s', (actionName) => {
  test("clears the account's entitlement", async () => {
    const { getAccount, isPro } = await launchDeviceWithProAccount();

    await getAccount()[actionName]();

    expect(isPro()).toBe(false);
  });

  test("keeps the store's entitlement", async () => {
    const { getAccount, isPro, signIn } = await launchSubscribedDevice();
    await signIn();

    await getAccount()[actionName]();

    expect(isPro()).toBe(true);
  });

  test('revokes the token', async () => {
    const { services, getAccount } = await launchDeviceWithProAccount();
    const { token } = getAccount().session;

    await getAccount()[actionName]();

    await expect(services.accountApi.getEntitlement(token)).rejects.toThrow('unauthorized');
  });
});

test('signOut deletes the token while the server is unavailable', async () => {
  const { services, getAccount } = await launchDeviceWithProAccount();
  services.accountApi.setFailure('unavailable');

  await getAccount().signOut();

  expect(await services.tokenStore.loadSession()).toBeNull();
});

test('the log names each operation, without the address, code or token', async () => {
  const { getAccount, getLogEntries, signIn } = await launchDevice();

  await getAccount().requestCode(EMAIL);
  await signIn();
  await getAccount().signOut();

  expect(getLogEntries()).toMatchObject([
    { name: 'requestCodeSucceeded', detail: '' },
    { name: 'signInSucceeded', detail: '' },
    { name: 'signOutSucceeded', detail: '' },
  ]);
});
