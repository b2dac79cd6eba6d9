import { createSeededRandom } from '@/src/features/random/random';
import type { Services } from '@/src/services/services';

import { createFakeClock, type FakeClock } from './createFakeClock';
import { createFakeKeyValueStorage, type FakeKeyValueStorage } from './createFakeKeyValueStorage';

export interface FakeServices extends Services {
  clock: FakeClock;
  keyValueStorage: FakeKeyValueStorage;
}

export function createFakeServices(clock: FakeClock = createFakeClock()): FakeServices {
  return {
    clock,
    random: createSeededRandom('fake services'),
    keyValueStorage: createFakeKeyValueStorage(),
  };
}
