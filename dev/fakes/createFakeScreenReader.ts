import type { View } from 'react-native';

import type { ScreenReader } from '@/src/services/screenReader';

interface FakeScreenReader extends ScreenReader {
  getFocusedView: () => View | null;
}

export function createFakeScreenReader(isEnabled = false): FakeScreenReader {
  let focusedView: View | null = null;

  return {
    subscribe: (listener) => {
      listener(isEnabled);
      return () => {};
    },
    moveFocus: (view) => {
      focusedView = view;
    },
    getFocusedView: () => focusedView,
  };
}
