import { createSeededRandom } from '@/src/features/random/random';
import type { Services } from '@/src/services/services';

import { createFakeAccountApi, type FakeAccountApi } from './createFakeAccountApi';
import { createFakeBilling, type FakeBilling } from './createFakeBilling';
import { createFakeClock, type FakeClock } from './createFakeClock';
import { createFakeKeyValueStorage, type FakeKeyValueStorage } from './createFakeKeyValueStorage';
import { createFakeNetwork, type FakeNetwork } from './createFakeNetwork';
import { createFakeTokenStore } from './createFakeTokenStore';

export interface FakeServices extends Services {
  clock: FakeClock;
  keyValueStorage: FakeKeyValueStorage;
  billing: FakeBilling;
  accountApi: FakeAccountApi;
  network: FakeNetwork;
}

export function createFakeServices(clock: FakeClock = createFakeClock()): FakeServices {
  return {
    clock,
    random: createSeededRandom('fake services'),
    keyValueStorage: createFakeKeyValueStorage(),
    billing: createFakeBilling(clock),
    accountApi: createFakeAccountApi(clock),
    tokenStore: createFakeTokenStore(),
    network: createFakeNetwork(),
  };
}
