import { useStores } from '../contexts/AppContext';
import { countActiveItems, getRemainingActiveCapacity } from '../utils/itemCap';
import { playHaptic } from './haptics';
import { useProGate } from './useProGate';

/** Returns a function that runs `action` if one more item may be active, or opens the Paywall. */
export function useItemCapGate() {
  const { entitlementStore, itemStore } = useStores();
  const runWithPro = useProGate();

  return async function runWithinItemCap(action: () => void | Promise<void>): Promise<void> {
    await Promise.all([entitlementStore.getState().load(), itemStore.getState().waitUntilLoaded()]);
    const activeCount = countActiveItems(itemStore.getState().items.values());
    const { isPro } = entitlementStore.getState().entitlement;
    if (getRemainingActiveCapacity(activeCount, isPro) > 0) {
      await action();
      return;
    }
    playHaptic('error');
    await runWithPro('itemLimit', action);
  };
}
