import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../contexts/AppContext';
import { getItemsChangedSince, isBackupReminderDue } from '../utils/backupReminder';

export function useBackupHistory() {
  const { backupStore, itemStore } = useStores();
  const history = useStore(backupStore, (state) => state.history);
  const items = useStore(itemStore, (state) => state.items);
  useEffect(() => void backupStore.getState().loadHistory(), [backupStore]);

  return {
    lastBackupAt: history?.lastBackupAt,
    changedItemCount: getItemsChangedSince(items.values(), history?.lastBackupAt).length,
    isReminderDue: history !== undefined && isBackupReminderDue(items.values(), history),
    dismissReminder: () =>
      backupStore.getState().updateHistory({ reminderDismissedAt: new Date().toISOString() }),
  };
}
