import type { ScreenReader } from '@/src/services/screenReader';

export function createFakeScreenReader(isEnabled: boolean = false): ScreenReader {
  return {
    subscribe: (listener) => {
      listener(isEnabled);
      return () => {};
    },
  };
}
