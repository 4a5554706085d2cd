import { ignoreError } from '../../utils/ignoreError';
import { getDerivedItemDirectory } from '../paths';
import { mapWriteError } from '../storageErrors';
import {
  DELETE_MARKERS_DIRECTORY,
  parseItemId,
  type RecordLocation,
  type RecordStorage,
} from './layout';
import { removeMarker, writeMarker } from './markers';

/** Files go first, because removing a key needs free space. */
export async function removeRecordData(
  { fileStore, keyValueStore }: RecordStorage,
  { key, directory }: RecordLocation,
) {
  await fileStore.remove(directory);
  const itemId = parseItemId(key);
  if (itemId !== undefined) {
    await fileStore.remove(getDerivedItemDirectory(itemId));
  }
  await mapWriteError(fileStore, () => keyValueStore.removeItem(key));
}

export async function finishDelete(storage: RecordStorage, location: RecordLocation) {
  await removeRecordData(storage, location);
  await removeMarker(storage.fileStore, DELETE_MARKERS_DIRECTORY, location);
}

/**
 * The marker is the commit point: it hides the record from recovery, and the next start finishes
 * a delete that fails after it.
 */
export async function deleteRecord(storage: RecordStorage, location: RecordLocation) {
  await writeMarker(storage.fileStore, DELETE_MARKERS_DIRECTORY, location);
  await finishDelete(storage, location).catch(ignoreError);
}
