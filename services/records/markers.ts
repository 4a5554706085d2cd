import type { FilePath, FileStore } from '../interfaces';
import { listEntryNames } from '../temporaryFiles';
import { findLocation, type RecordLocation } from './layout';

/** A marker is an empty file named after a record's key, so it needs no free blocks. */
export function writeMarker(fileStore: FileStore, directory: FilePath, { key }: RecordLocation) {
  return fileStore.writeBytes(`${directory}/${key}`, new Uint8Array());
}

export function removeMarker(fileStore: FileStore, directory: FilePath, { key }: RecordLocation) {
  return fileStore.remove(`${directory}/${key}`);
}

/** The records whose keys name the entries of `directory`. */
export async function listLocations(
  fileStore: FileStore,
  directory: FilePath,
): Promise<RecordLocation[]> {
  return (await listEntryNames(fileStore, directory)).flatMap((key) => findLocation(key) ?? []);
}
