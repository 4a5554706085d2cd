import { AppError } from '../../types/errors';
import type { Item } from '../../types/item';
import { createId } from '../../utils/createId';
import { findPhoto } from '../../utils/itemPhotos';
import type { FilePath } from '../interfaces';
import { getDerivedPhotoDirectory } from '../paths';
import { mapWriteError } from '../storageErrors';
import { removeEntriesExcept } from '../temporaryFiles';
import { encodeRecord } from './envelope';
import {
  COMMIT_MARKERS_DIRECTORY,
  getItemLocation,
  UNREADABLE_RECORDS_DIRECTORY,
  type RecordLocation,
  type RecordStorage,
} from './layout';
import { removeMarker, writeMarker } from './markers';
import { readStoredRecord } from './readRecord';
import { readRecordCopy, RECORD_COPY_NAME, writeRecordCopy } from './recordCopy';
import type { StagedFile } from './StagedFile';

/** Refuses to replace a newer version's record, and saves the text of a damaged one to a file. */
export async function preserveStoredRecord(storage: RecordStorage, location: RecordLocation) {
  const keyRecord = await readStoredRecord(storage, location);
  const record =
    keyRecord.status === 'absent' ? await readRecordCopy(storage.fileStore, location) : keyRecord;
  if (record.status === 'newer') {
    throw new AppError('recordNewer');
  }
  if (record.status === 'unreadable') {
    await storage.fileStore.writeBytes(
      `${UNREADABLE_RECORDS_DIRECTORY}/${location.key}.${createId()}.txt`,
      new TextEncoder().encode(record.text),
    );
  }
}

/**
 * The first half of a commit: writes a marker, moves `stagedFiles` in and writes the key, which is
 * the commit point. `finishCommit` must follow, whether this succeeds or not.
 */
export async function beginCommit<Value>(
  storage: RecordStorage,
  location: RecordLocation<Value>,
  value: Value,
  stagedFiles: readonly StagedFile[] = [],
) {
  const { fileStore, keyValueStore } = storage;
  const text = encodeRecord(location.schema, value);
  await preserveStoredRecord(storage, location);
  await writeMarker(fileStore, COMMIT_MARKERS_DIRECTORY, location);
  for (const { stagingPath, fileName } of stagedFiles) {
    await fileStore.move(stagingPath, `${location.directory}/${fileName}`);
  }
  await mapWriteError(fileStore, () => keyValueStore.setItem(location.key, text));
}

/**
 * Makes the record's directory agree with its key, which completes a commit or rolls back a failed
 * one. It removes no file unless the key is readable, and never rejects.
 */
export async function finishCommit(
  storage: RecordStorage,
  location: RecordLocation,
  obsoletePaths: readonly FilePath[] = [],
) {
  const { fileStore } = storage;
  try {
    const record = await readStoredRecord(storage, location);
    if (record.status === 'readable') {
      await writeRecordCopy(fileStore, location.directory, record.text);
      const fileNames = [RECORD_COPY_NAME, ...location.getFileNames(record.value)];
      await removeEntriesExcept(fileStore, location.directory, fileNames);
    }
    await Promise.all(obsoletePaths.map((path) => fileStore.remove(path)));
    await removeMarker(fileStore, COMMIT_MARKERS_DIRECTORY, location);
  } catch {
    // The marker remains, so the next start runs this again.
  }
}

/** Stores `item` together with `stagedFiles`, or rejects and stores neither. */
export async function commitItem(
  storage: RecordStorage,
  item: Item,
  previousItem?: Item,
  stagedFiles: readonly StagedFile[] = [],
) {
  const location = getItemLocation(item.id);
  try {
    await beginCommit(storage, location, item, stagedFiles);
  } catch (error) {
    await finishCommit(storage, location);
    throw error;
  }
  const obsoletePaths = previousItem?.photos
    .filter((photo) => !findPhoto(item, photo.id))
    .map((photo) => getDerivedPhotoDirectory(item.id, photo.id));
  await finishCommit(storage, location, obsoletePaths);
}
