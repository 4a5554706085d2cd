import { useStore } from 'zustand';

import { useStores } from '../contexts/AppContext';
import type { Item } from '../types/item';

export function useItem(itemId: string): Item | undefined {
  const { itemStore } = useStores();
  return useStore(itemStore, (state) => state.items.get(itemId));
}
