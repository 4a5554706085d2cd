import { useTranslation } from 'react-i18next';

import { useStores } from '../contexts/AppContext';
import { countActiveItems, getRemainingActiveCapacity } from '../utils/itemCap';
import { playHaptic } from './haptics';
import { useFeedback } from './useFeedback';
import { useProGate } from './useProGate';

/** Returns a function that runs `action` if one more item may be active, or opens the Paywall. */
export function useItemCapGate() {
  const { t } = useTranslation();
  const { entitlementStore, itemStore } = useStores();
  const { showAlert } = useFeedback();
  const runWithPro = useProGate();

  return async function runWithinItemCap(action: () => void | Promise<void>): Promise<void> {
    if (itemStore.getState().loadStatus === 'failed') {
      await showAlert({
        title: t('rail.empty.failed.title'),
        message: t('rail.empty.failed.message'),
      });
      return;
    }
    await Promise.all([
      entitlementStore.getState().loadEntitlement(),
      itemStore.getState().waitUntilLoaded(),
    ]);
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
