import { useStores } from '../contexts/AppContext';
import { useItemCapGate } from './useItemCapGate';

export function useUnarchiveItem() {
  const { itemStore } = useStores();
  const runWithinItemCap = useItemCapGate();

  return function unarchiveItem(itemId: string): Promise<void> {
    return runWithinItemCap(() =>
      itemStore.getState().updateItem(itemId, (item) => ({ ...item, status: 'active' })),
    );
  };
}
