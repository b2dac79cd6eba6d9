import { useState } from 'react';

import type { Scope } from '@/src/types/quiz';

const DEFAULT_SCOPE: Scope = { type: 'world' };

/** Holds the selected scope. Weak spots falls back to the world while `weakSpotCount` is 0. */
export function useScope(weakSpotCount: number): [Scope, (scope: Scope) => void] {
  const [scope, setScope] = useState<Scope>(DEFAULT_SCOPE);
  return [scope.type === 'weakSpots' && weakSpotCount === 0 ? DEFAULT_SCOPE : scope, setScope];
}
