import { useEffect } from 'react';

import { useOnForeground } from './useOnForeground';
import { useServices, useStoreState } from './useStores';

/** Checks the entitlements at launch, on foreground, on reconnect and on a store update. */
export function useEntitlementChecks(): void {
  const { billing, network } = useServices();
  const loadSession = useStoreState('account', (state) => state.loadSession);
  const checkEntitlements = useStoreState('subscription', (state) => state.checkEntitlements);

  useEffect(() => {
    void loadSession().then(checkEntitlements);
  }, [loadSession, checkEntitlements]);

  useOnForeground(checkEntitlements);
  useEffect(() => network.addReconnectListener(checkEntitlements), [network, checkEntitlements]);
  useEffect(() => billing.addPurchaseListener(checkEntitlements), [billing, checkEntitlements]);
}
