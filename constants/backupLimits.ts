/** A restore refuses a backup past any of these before it unpacks anything. */
export const BACKUP_LIMITS = {
  itemCount: 10_000,
  fileCount: 200_000,
  fileBytes: 1_000_000_000,
  manifestBytes: 64_000_000,
};
