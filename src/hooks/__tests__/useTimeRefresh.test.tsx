import { act, renderHook } from '@testing-library/react-native';

import { createFakeClock } from '@/dev/fakes/createFakeClock';
import { createFakeServices } from '@/dev/fakes/createFakeServices';
import { returnToForeground } from '@/test/helpers/device';

import { StoresProvider, useStoreState } from '../useStores';
import { useTimeRefresh } from '../useTimeRefresh';

jest.useFakeTimers();

function useRefreshedNow() {
  useTimeRefresh();
  return useStoreState('time', (state) => state.now);
}

function renderNow(start: Date) {
  const services = createFakeServices(createFakeClock(start));
  const { result } = renderHook(useRefreshedNow, {
    wrapper: ({ children }) => <StoresProvider services={services}>{children}</StoresProvider>,
  });
  return { clock: services.clock, result };
}

test('the time is refreshed at midnight', () => {
  const { clock, result } = renderNow(new Date(2027, 0, 8, 23, 59));
  clock.advance({ minutes: 1 });
  act(() => jest.advanceTimersByTime(60_000));

  expect(result.current).toEqual(new Date(2027, 0, 9));
});

test('the time is refreshed on return to the foreground', async () => {
  const { clock, result } = renderNow(new Date(2027, 0, 8, 9));
  clock.advance({ hours: 2 });
  await returnToForeground();

  expect(result.current).toEqual(new Date(2027, 0, 8, 11));
});
