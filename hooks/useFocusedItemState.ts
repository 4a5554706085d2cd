import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import { useStores } from '../contexts/AppContext';
import type { ItemState } from '../stores/itemStore';

const subscribeToNothing = () => () => undefined;

/**
 * The item store's state, subscribed only while the screen is focused. The Rail stays mounted under
 * other screens, where a keystroke must not cost a pass over every item.
 */
export function useFocusedItemState(): ItemState {
  const { itemStore } = useStores();
  const subscribe = useIsFocused() ? itemStore.subscribe : subscribeToNothing;
  return useSyncExternalStore(subscribe, itemStore.getState);
}
