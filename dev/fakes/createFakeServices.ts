import { createSeededRandom } from '@/src/features/random/random';
import type { Services } from '@/src/services/services';

import { createFakeAccountApi, type FakeAccountApi } from './createFakeAccountApi';
import { createFakeAppearance, type FakeAppearance } from './createFakeAppearance';
import { createFakeBilling, type FakeBilling } from './createFakeBilling';
import { createFakeClock, type FakeClock } from './createFakeClock';
import { createFakeFiles, type FakeFiles } from './createFakeFiles';
import { createFakeHaptics, type FakeHaptics } from './createFakeHaptics';
import { createFakeKeyValueStorage, type FakeKeyValueStorage } from './createFakeKeyValueStorage';
import { createFakeLinks, type FakeLinks } from './createFakeLinks';
import { createFakeNetwork, type FakeNetwork } from './createFakeNetwork';
import { createFakeReminders, type FakeReminders } from './createFakeReminders';
import { createFakeScreenReader } from './createFakeScreenReader';
import { createFakeTextSharing, type FakeTextSharing } from './createFakeTextSharing';
import { createFakeTokenStore } from './createFakeTokenStore';

export interface FakeServices extends Services {
  clock: FakeClock;
  keyValueStorage: FakeKeyValueStorage;
  billing: FakeBilling;
  accountApi: FakeAccountApi;
  network: FakeNetwork;
  appearance: FakeAppearance;
  haptics: FakeHaptics;
  reminders: FakeReminders;
  files: FakeFiles;
  links: FakeLinks;
  textSharing: FakeTextSharing;
}

export function createFakeServices(clock: FakeClock = createFakeClock()): FakeServices {
  return {
    appVersion: '1.2.3',
    clock,
    random: createSeededRandom('fake services'),
    keyValueStorage: createFakeKeyValueStorage(),
    billing: createFakeBilling(clock),
    accountApi: createFakeAccountApi(clock),
    tokenStore: createFakeTokenStore(),
    network: createFakeNetwork(),
    appearance: createFakeAppearance(),
    haptics: createFakeHaptics(),
    reminders: createFakeReminders(),
    files: createFakeFiles(),
    links: createFakeLinks(),
    screenReader: createFakeScreenReader(),
    textSharing: createFakeTextSharing(),
    DateTimePicker: () => null,
  };
}
