import { AccessibilityInfo } from 'react-native';

import type { ScreenReader } from './screenReader';

export const systemScreenReader: ScreenReader = {
  subscribe: (listener) => {
    void AccessibilityInfo.isScreenReaderEnabled().then(listener);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', listener);
    return () => subscription.remove();
  },
  moveFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
};
