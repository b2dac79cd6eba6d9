import { useFocusedStoreState } from './useFocusedStoreState';

/** Returns the time as of the last navigation, return to the foreground or midnight. */
export function useNow(): Date {
  return useFocusedStoreState('time', (state) => state.now);
}
