import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { useEffect } from 'react';

import { useOnForeground } from './useOnForeground';
import { useStoreState } from './useStores';

/** Refreshes the time that screens render with at midnight and on return to the foreground. */
export function useTimeRefresh(): void {
  const { now, refreshNow } = useStoreState('time', (state) => state);

  useOnForeground(refreshNow);

  useEffect(() => {
    const nextMidnight = startOfDay(addDays(now, 1));
    const timeout = setTimeout(refreshNow, nextMidnight.getTime() - now.getTime());
    return () => clearTimeout(timeout);
  }, [now, refreshNow]);
}
