import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../contexts/AppContext';
import { getItemsChangedSince, isBackupReminderDue } from '../utils/backupReminder';
import { useFocusedItemState } from './useFocusedItemState';

export function useBackupHistory() {
  const { backupStore } = useStores();
  const history = useStore(backupStore, (state) => state.history);
  const { items } = useFocusedItemState();
  useEffect(() => void backupStore.getState().loadHistory(), [backupStore]);

  return {
    lastBackupAt: history?.lastBackupAt,
    changedItemCount: getItemsChangedSince(items.values(), history?.lastBackupAt).length,
    isReminderDue: history !== undefined && isBackupReminderDue(items.values(), history),
    dismissReminder: () =>
      backupStore.getState().updateHistory({ reminderDismissedAt: new Date().toISOString() }),
  };
}
