import { useRef, useState } from 'react';

interface AsyncAction<Args extends unknown[]> {
  /** Does nothing while a previous call is running, so a double tap runs `action` once. */
  run: (...args: Args) => Promise<void>;
  isRunning: boolean;
}

export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<void>,
  onError: (error: unknown) => void,
): AsyncAction<Args> {
  const [isRunning, setIsRunning] = useState(false);
  // State alone would admit a second call that arrives before the next render.
  const isRunningRef = useRef(false);

  async function run(...args: Args): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      onError(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning };
}
