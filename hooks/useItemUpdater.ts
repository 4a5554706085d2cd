import { useCallback } from 'react';

import { useStores } from '../contexts/AppContext';
import type { Item } from '../types/item';

/** Returns a function that changes the item at once and saves it in the background. */
export function useItemUpdater(itemId: string): (update: (item: Item) => Item) => void {
  const { itemStore } = useStores();
  return useCallback(
    (update) => itemStore.getState().updateItem(itemId, update),
    [itemId, itemStore],
  );
}
