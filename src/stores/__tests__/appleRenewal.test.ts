import type { Duration } from 'date-fns';

import { createFakeServices } from '@/dev/fakes/createFakeServices';
import type { ApplePurchase } from '@/modules/store-billing/types';
import { createStoreBilling } from '@/src/services/storeBilling';
import { applePurchase, createModuleStub } from '@/test/helpers/storeBillingModule';
import { launchDevice } from '@/test/helpers/subscriptionStores';

/** Launches a connected device on the production `Billing`, at `offset` from the expiration time. */
function launchNearExpiration(offset: Duration, overrides: Partial<ApplePurchase> = {}) {
  const services = createFakeServices();
  const nativeModule = createModuleStub([{ ...applePurchase, ...overrides }]);
  Object.assign(services.billing, createStoreBilling(nativeModule, services.clock));
  services.clock.setNow(new Date(applePurchase.expirationTimeMs));
  services.clock.advance(offset);
  return launchDevice(services);
}

describe("when StoreKit's cache lacks the renewal, as on Wi-Fi without internet access", () => {
  test.each([
    [true, 0],
    [false, 1],
  ])('isPro is %s at 3 days and %i s after the expiration time', async (expectedIsPro, seconds) => {
    const { isPro } = await launchNearExpiration({ days: 3, seconds });

    expect(isPro()).toBe(expectedIsPro);
  });

  test('restorePurchases returns notFound after the 3 days', async () => {
    const { getSubscription } = await launchNearExpiration({ days: 4 });

    expect(await getSubscription().restorePurchases()).toBe('notFound');
  });
});

test.each(['isAutoRenewOff', 'hasExpirationReason'])(
  '%s ends Pro at the expiration time',
  async (fieldName) => {
    const { isPro } = await launchNearExpiration({ seconds: 0 }, { [fieldName]: true });

    expect(isPro()).toBe(false);
  },
);

test('isAutoRenewOff keeps Pro for the paid period', async () => {
  const { isPro } = await launchNearExpiration({ seconds: -1 }, { isAutoRenewOff: true });

  expect(isPro()).toBe(true);
});

test("a billing error keeps Pro during Apple's billing grace period", async () => {
  const { isPro } = await launchNearExpiration(
    { days: 10 },
    { hasExpirationReason: true, gracePeriodEndTimeMs: Date.parse('2027-02-17T00:00Z') },
  );

  expect(isPro()).toBe(true);
});

test('a refund ends Pro before the expiration time', async () => {
  const { isPro } = await launchNearExpiration({ days: -10 }, { isRevoked: true });

  expect(isPro()).toBe(false);
});
