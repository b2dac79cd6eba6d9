import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import type { Progress } from '@/src/types/progress';

import { useStores } from './useStores';

function subscribeToNothing(): () => void {
  return () => {};
}

/** Subscribes only while the screen is focused, so that an answer does not render covered screens. */
export function useProgress(): Progress {
  const store = useStores().progress;
  const subscribe = useIsFocused() ? store.subscribe : subscribeToNothing;
  return useSyncExternalStore(subscribe, () => store.getState().progress);
}
