import { useEffect } from 'react';

import { useServices, useStores } from '../contexts/AppContext';
import { useIsAppActive } from './useIsAppActive';

/** Refreshes the entitlement on start, on resume and when the app store reports a change. */
export function useEntitlementSync(): void {
  const { billing } = useServices();
  const { load, refresh } = useStores().entitlementStore.getState();
  const isAppActive = useIsAppActive();

  useEffect(() => void load(), [load]);

  useEffect(() => {
    if (isAppActive) {
      void refresh();
    }
  }, [isAppActive, refresh]);

  useEffect(() => billing.addChangeListener(refresh), [billing, refresh]);
}
