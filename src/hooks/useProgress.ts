import type { Progress } from '@/src/types/progress';

import { useFocusedStoreState } from './useFocusedStoreState';

export function useProgress(): Progress {
  return useFocusedStoreState('progress', (state) => state.progress);
}
