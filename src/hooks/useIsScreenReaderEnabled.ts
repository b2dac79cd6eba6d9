import { useEffect, useState } from 'react';

import { useServices } from './useStores';

export function useIsScreenReaderEnabled(): boolean {
  const { screenReader } = useServices();
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => screenReader.subscribe(setIsEnabled), [screenReader]);
  return isEnabled;
}
