import { useStores } from '../contexts/AppContext';
import type { PaywallReason } from '../navigation/types';
import { useRootNavigation } from './useRootNavigation';

/** Returns a function that runs `action` for a subscriber, or after the Paywall has made one. */
export function useProGate() {
  const navigation = useRootNavigation();
  const { entitlementStore } = useStores();

  return async function runWithPro(
    reason: PaywallReason,
    action: () => void | Promise<void>,
  ): Promise<void> {
    await entitlementStore.getState().loadEntitlement();
    const { entitlement, setDeferredAction } = entitlementStore.getState();
    if (entitlement.isPro) {
      await action();
      return;
    }
    setDeferredAction(action);
    navigation.navigate('Paywall', { reason });
  };
}
