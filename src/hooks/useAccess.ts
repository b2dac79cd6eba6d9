import { useCallback } from 'react';

import { hasAccess } from '@/src/features/entitlement/access';
import { hasProAccess } from '@/src/features/entitlement/validity';
import type { Destination } from '@/src/types/destination';

import { useNow } from './useNow';
import { useProgress } from './useProgress';
import { useStoreState } from './useStores';

export function useIsPro(): boolean {
  const entitlements = useStoreState('entitlement', (state) => state.entitlements);
  return useStoreState('time', (state) => hasProAccess(entitlements, state.now));
}

/** Returns a predicate for drawing locks. `useOpenDestination` enforces them. */
export function useHasAccess(): (destination: Destination) => boolean {
  const now = useNow();
  const isPro = useIsPro();
  const { coachingUsage } = useProgress();
  return useCallback(
    (destination) => hasAccess(destination, { isPro, coachingUsage, now }),
    [isPro, coachingUsage, now],
  );
}
