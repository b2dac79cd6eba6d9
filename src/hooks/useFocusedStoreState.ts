import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';

import type { StoreStates } from '@/src/stores/createStores';

import { useStores } from './useStores';

/** Like `useStoreState`, but a covered screen renders a change only when it regains focus. */
export function useFocusedStoreState<Name extends keyof StoreStates, Selected>(
  name: Name,
  selector: (state: StoreStates[Name]) => Selected,
): Selected {
  const navigation = useNavigation();
  const store: StoreApi<StoreStates[Name]> = useStores()[name];

  // `useIsFocused` would render the screen once more as it loses focus.
  const subscribe = useCallback(
    (onChange: () => void) => {
      const removeFocusListener = navigation.addListener('focus', onChange);
      const removeStoreListener = store.subscribe(() => {
        if (navigation.isFocused()) onChange();
      });
      return () => {
        removeFocusListener();
        removeStoreListener();
      };
    },
    [navigation, store],
  );

  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
