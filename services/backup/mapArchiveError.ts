import { UnreadableBackupError, type UnreadableBackupReason } from '../../types/backup';
import { AppError } from '../../types/errors';

/** Runs `read`, and maps a zip.js error to `reason`. Storage errors and cancellation pass through. */
export async function mapArchiveError<Result>(
  reason: UnreadableBackupReason,
  read: () => Promise<Result>,
): Promise<Result> {
  try {
    return await read();
  } catch (error) {
    throw error instanceof AppError ? error : new UnreadableBackupError(reason, error);
  }
}
