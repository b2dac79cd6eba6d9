import { createFakeServices } from '@/dev/fakes/createFakeServices';
import { createStores } from '@/src/stores/createStores';

import { storeSampleProgress } from '../storeSampleProgress';

test('the next launch has four weeks of practice that ended yesterday', async () => {
  const services = createFakeServices();
  await storeSampleProgress(services.keyValueStorage, services.clock.getNow());
  const stores = createStores(services);
  await stores.launch.getState().launchApp();

  expect(stores.progress.getState().progress.streak).toEqual({
    currentStreak: 28,
    bestStreak: 28,
    lastActiveDate: '2027-01-07',
  });
});
