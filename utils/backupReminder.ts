import type { BackupHistory } from '../types/backup';
import type { Item } from '../types/item';

const REMINDER_ITEM_COUNT = 10;
const REMINDER_PHOTO_COUNT = 30;

/** Returns every item when `timestamp` is undefined. */
export function getItemsChangedSince(items: Iterable<Item>, timestamp: string | undefined): Item[] {
  const timestampMs = timestamp === undefined ? -Infinity : Date.parse(timestamp);
  return [...items].filter((item) => Date.parse(item.updatedAt) > timestampMs);
}

/** Whether much work is newer than both the last backup and the last dismissed reminder. */
export function isBackupReminderDue(items: Iterable<Item>, history: BackupHistory): boolean {
  const changedItems = getItemsChangedSince(
    getItemsChangedSince(items, history.lastBackupAt),
    history.reminderDismissedAt,
  );
  const photoCount = changedItems.flatMap((item) => item.photos).length;
  return changedItems.length >= REMINDER_ITEM_COUNT || photoCount >= REMINDER_PHOTO_COUNT;
}
