import { useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';

import { useServices } from './useStores';

/** An effect can run before the native view is mounted, and a focus event sent then is dropped. */
const FOCUS_DELAY_MS = 100;

/** Returns a ref for an accessible view that takes the screen reader's focus when it mounts. */
export function useScreenReaderFocus(): RefObject<View | null> {
  const { screenReader } = useServices();
  const viewRef = useRef<View>(null);

  useEffect(() => {
    const timeout = setTimeout(() => {
      if (viewRef.current) screenReader.moveFocus(viewRef.current);
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [screenReader]);

  return viewRef;
}
