import { AppError } from '../types/errors';
import type { FileStore } from './interfaces';

type FreeSpaceSource = Pick<FileStore, 'getFreeBytes'>;

/** The reported free space is an estimate: on Android it includes blocks that apps cannot use. */
const FREE_SPACE_MARGIN_BYTES = 50_000_000;
/** Neither system gives a full disk an error code, only one of these messages. */
const DISK_FULL_MESSAGE = /ENOSPC|no space left|out of space|enough space|disk is full/i;

/** Rejects with `storageFull` unless `byteCount` bytes fit with a margin to spare. */
export async function assertFreeSpace(fileStore: FreeSpaceSource, byteCount: number) {
  if ((await fileStore.getFreeBytes()) < byteCount + FREE_SPACE_MARGIN_BYTES) {
    throw new AppError('storageFull');
  }
}

/** Runs `write`, and maps a system error to the code `storageFull` or `writeFailed`. */
export async function mapWriteError<Result>(
  fileStore: FreeSpaceSource,
  write: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await write();
  } catch (cause) {
    if (cause instanceof AppError) {
      throw cause;
    }
    const isFull =
      DISK_FULL_MESSAGE.test(String(cause)) ||
      (await fileStore.getFreeBytes()) < FREE_SPACE_MARGIN_BYTES;
    throw new AppError(isFull ? 'storageFull' : 'writeFailed', { cause });
  }
}

/** Runs `read`, and maps a system error to the code `readFailed`. */
export async function mapReadError<Result>(read: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await read();
  } catch (cause) {
    throw new AppError('readFailed', { cause });
  }
}
