import { useEffect } from 'react';

import { useStores } from '../contexts/AppContext';
import { useIsAppActive } from './useIsAppActive';

/** Loads the records, and writes unsaved changes when the app leaves or enters the foreground. */
export function useRecordSync(): void {
  const { itemStore, saveStore } = useStores();
  const isAppActive = useIsAppActive();
  useEffect(() => void itemStore.getState().loadItems(), [itemStore]);
  useEffect(() => void saveStore.getState().flush(), [isAppActive, saveStore]);
}
