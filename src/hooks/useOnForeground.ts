import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Calls `listener` each time the app returns to the foreground, but not at launch. */
export function useOnForeground(listener: () => void): void {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') listener();
    });
    return () => subscription.remove();
  }, [listener]);
}
