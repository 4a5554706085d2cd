import { useStore } from 'zustand';

import { useStores } from '../contexts/AppContext';

/** `saveError` is undefined while every change is stored. */
export function useSaveStatus() {
  const { saveStore } = useStores();
  const saveError = useStore(saveStore, (state) => state.saveError);
  return { saveError, retrySave: saveStore.getState().flush };
}
