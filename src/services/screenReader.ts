import type { View } from 'react-native';

export interface ScreenReader {
  /** Calls `listener` with the current state and each change. Returns the unsubscribe function. */
  subscribe: (listener: (isEnabled: boolean) => void) => () => void;
  /** Moves the screen reader's cursor to `view`, which it then reads. */
  moveFocus: (view: View) => void;
}
