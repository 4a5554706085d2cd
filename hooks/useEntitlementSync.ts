import { useEffect } from 'react';

import { useServices, useStores } from '../contexts/AppContext';
import { useIsAppActive } from './useIsAppActive';

/** Refreshes the entitlement on start, on resume and when the app store reports a change. */
export function useEntitlementSync(): void {
  const { billing } = useServices();
  const { loadEntitlement, refreshEntitlement } = useStores().entitlementStore.getState();
  const isAppActive = useIsAppActive();

  useEffect(() => void loadEntitlement(), [loadEntitlement]);

  useEffect(() => {
    if (isAppActive) {
      void refreshEntitlement();
    }
  }, [isAppActive, refreshEntitlement]);

  useEffect(() => billing.addChangeListener(refreshEntitlement), [billing, refreshEntitlement]);
}
