import { format } from 'date-fns/format';

import { BACKUP_LIMITS } from '../constants/backupLimits';
import { i18n } from '../locales/i18n';
import type { UnreadableBackupReason } from '../types/backup';
import type { Item } from '../types/item';

/** In decimal units, as both systems' storage screens show them. */
export function formatByteCount(byteCount: number): string {
  const megabytes = Math.round(byteCount / 1e6);
  if (byteCount < 1e6) {
    return i18n.t('backup.size.underMegabyte');
  }
  return megabytes < 1000
    ? i18n.t('backup.size.megabytes', { megabytes })
    : i18n.t('backup.size.gigabytes', { gigabytes: (megabytes / 1000).toFixed(1) });
}

export function formatBackupDate(timestamp: string): string {
  return format(timestamp, 'PP, p');
}

export function describeBackupContents(items: readonly Item[]): string {
  return i18n.t('backup.contents', {
    items: i18n.t('common.itemCount', { count: items.length }),
    photos: i18n.t('backup.photoCount', { count: items.flatMap((item) => item.photos).length }),
  });
}

export function describeUnreadableBackup(reason: UnreadableBackupReason): string {
  const cause = i18n.t(`backup.unreadable.${reason}`, {
    itemCount: BACKUP_LIMITS.itemCount,
    fileCount: BACKUP_LIMITS.fileCount,
    fileSize: formatByteCount(BACKUP_LIMITS.fileBytes),
    manifestSize: formatByteCount(BACKUP_LIMITS.manifestBytes),
  });
  return i18n.t('backup.unreadable.message', { cause });
}
