import { yieldToEventLoop } from '../../utils/scheduling';
import type { FilePath, FileStore } from '../interfaces';
import { preserveStoredRecord } from './commitRecord';
import { finishDelete, removeRecordData } from './deleteRecord';
import { encodeRecord } from './envelope';
import {
  DELETE_MARKERS_DIRECTORY,
  RESTORE_JOURNAL_DIRECTORY,
  type RecordLocation,
  type RecordStorage,
} from './layout';
import { listLocations, writeMarker } from './markers';
import { readRecord } from './readRecord';
import { writeRecordCopy } from './recordCopy';

const getRecordsDirectory = (journal: FilePath): FilePath => `${journal}/records`;
const getDeletesDirectory = (journal: FilePath): FilePath => `${journal}/deletes`;

/** The directory within `journal` that will replace the record's own. */
export function getStagedDirectory(journal: FilePath, { key }: RecordLocation): FilePath {
  return `${getRecordsDirectory(journal)}/${key}`;
}

export async function stageRecord<Value>(
  storage: RecordStorage,
  journal: FilePath,
  location: RecordLocation<Value>,
  value: Value,
) {
  const text = encodeRecord(location.schema, value);
  await preserveStoredRecord(storage, location);
  await writeRecordCopy(storage.fileStore, getStagedDirectory(journal, location), text);
}

export function stageDelete(fileStore: FileStore, journal: FilePath, location: RecordLocation) {
  return writeMarker(fileStore, getDeletesDirectory(journal), location);
}

/** Commits every change staged in `journal` with one rename. `applyRestoreJournal` must follow. */
export async function commitRestoreJournal(storage: RecordStorage, journal: FilePath) {
  // A remaining delete marker would delete the restored record of the same id.
  for (const location of await listLocations(storage.fileStore, DELETE_MARKERS_DIRECTORY)) {
    await finishDelete(storage, location);
  }
  await storage.fileStore.move(journal, RESTORE_JOURNAL_DIRECTORY);
}

/**
 * Applies the committed journal, if there is one. It is idempotent, and depends only on removals
 * and renames, so a full disk cannot leave it half done.
 */
export async function applyRestoreJournal(storage: RecordStorage) {
  const { fileStore } = storage;
  const journal = RESTORE_JOURNAL_DIRECTORY;
  if (!(await fileStore.exists(journal))) {
    return;
  }
  for (const location of await listLocations(fileStore, getDeletesDirectory(journal))) {
    await removeRecordData(storage, location);
    await yieldToEventLoop();
  }
  for (const location of await listLocations(fileStore, getRecordsDirectory(journal))) {
    await removeRecordData(storage, location);
    await fileStore.move(getStagedDirectory(journal, location), location.directory);
    // Reading a record that has only its file copy writes its key.
    await readRecord(storage, location);
    await yieldToEventLoop();
  }
  await fileStore.remove(journal);
}
