import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { StoreApi } from 'zustand/vanilla';

import { createProductionServices } from '@/src/createProductionServices';
import type { Services } from '@/src/services/services';

import { getDevApiUrl } from './apiUrl';
import { createBrowserServices } from './browser/createBrowserServices';
import { createDevClock, type DevClock } from './createDevClock';
import { createFakeBilling, type FakeBilling } from './fakes/createFakeBilling';

export interface DevServices extends Services {
  clock: DevClock;
  billing: FakeBilling;
}

/** On a phone only the clock and billing differ from production. Both survive a reload. */
export async function loadDevServices(): Promise<DevServices> {
  const clock = createDevClock();
  const billing = createFakeBilling(clock);
  await persistStore('dev/clock', clock.state);
  await persistStore('dev/billing', billing.state);

  return {
    ...createProductionServices(getDevApiUrl(), clock),
    ...(Platform.OS === 'web' && createBrowserServices()),
    clock,
    billing,
  };
}

async function persistStore<State>(key: string, store: StoreApi<State>): Promise<void> {
  const storedState = await AsyncStorage.getItem(key);
  if (storedState !== null) store.setState(JSON.parse(storedState));
  store.subscribe((state) => void AsyncStorage.setItem(key, JSON.stringify(state)));
}
