import { z } from 'zod';

import { AppError } from './errors';
import { itemSchema } from './item';
import { preferencesSchema } from './preferences';
import { timestampSchema } from './primitives';

export const BACKUP_FORMAT = 'swingtag-backup';
export const BACKUP_VERSION = 1;
export const RESTORE_MODES = ['merge', 'replace'] as const;

/** The fields that every version's manifest has. */
export const manifestHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.number(),
});

export const manifestSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.literal(BACKUP_VERSION),
  createdAt: timestampSchema,
  items: z.array(itemSchema),
  ...preferencesSchema.shape,
  /** Entry names of referenced files that the phone no longer had. */
  missingFiles: z.array(z.string()),
});

export const backupHistorySchema = z.object({
  lastBackupAt: timestampSchema.optional(),
  reminderDismissedAt: timestampSchema.optional(),
});

export type Manifest = z.infer<typeof manifestSchema>;
export type BackupHistory = z.infer<typeof backupHistorySchema>;
export type RestoreMode = (typeof RESTORE_MODES)[number];

export type UnreadableBackupReason =
  | 'damaged'
  | 'encrypted'
  | 'incomplete'
  | 'listingPack'
  | 'newerVersion'
  | 'notBackup'
  | 'notZip'
  | 'overLimit';

export class UnreadableBackupError extends AppError {
  readonly reason: UnreadableBackupReason;

  constructor(reason: UnreadableBackupReason, cause?: unknown) {
    super('backupUnreadable', { params: { reason }, cause });
    this.reason = reason;
  }
}
