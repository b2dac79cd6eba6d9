import { useStoreState } from './useStores';

/** Returns the time as of the last navigation, return to the foreground or midnight. */
export function useNow(): Date {
  return useStoreState('time', (state) => state.now);
}
