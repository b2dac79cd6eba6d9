import { FAKE_SIGN_IN_CODE } from '@/dev/fakes/createFakeAccountApi';
import { createFakeServices } from '@/dev/fakes/createFakeServices';
import { hasProAccess } from '@/src/features/entitlement/validity';
import { createStores } from '@/src/stores/createStores';

import { flushWrites } from './stores';

export const EMAIL = 'learner@example.com';

/** Launches the stores, without React, and runs the launch check. */
export async function launchDevice(services = createFakeServices()) {
  const stores = createStores(services);
  const getAccount = stores.account.getState;
  const getSubscription = stores.subscription.getState;
  await stores.launch.getState().launchApp();
  await getAccount().loadSession();
  await getSubscription().checkEntitlements();
  await flushWrites();

  return {
    services,
    getAccount,
    getSubscription,
    getLogEntries: () => stores.diagnostics.getState().entries,
    isPro: () => hasProAccess(stores.entitlement.getState().entitlements, services.clock.getNow()),
    signIn: async (email = EMAIL) => {
      await getAccount().signIn(email, FAKE_SIGN_IN_CODE);
      await flushWrites();
    },
  };
}

/** Returns the services of a new device. The account of `EMAIL` has Pro from another device. */
export async function createSecondDeviceServices() {
  const services = createFakeServices();
  const firstDevice = await launchDevice({
    ...createFakeServices(services.clock),
    accountApi: services.accountApi,
  });
  await firstDevice.getSubscription().purchaseProduct('terrapin_pro_yearly');
  await firstDevice.signIn();
  return services;
}

/** Delays the result of the next call of `service[methodName]` until the returned function runs. */
export function delayNextResponse(service, methodName) {
  const originalMethod = service[methodName];
  let resolveDelay;
  const delay = new Promise((resolve) => (resolveDelay = resolve));
  jest
    .spyOn(service, methodName)
    .mockImplementationOnce((...args) => originalMethod(...args).finally(() => delay));
  return async () => {
    resolveDelay();
    await flushWrites();
  };
}
