import { createId } from '../utils/createId';
import type { FilePath } from './interfaces';

export const ITEMS_DIRECTORY = 'documents/items';
/** Files on their way into an item directory. Swept at start-up. */
export const STAGING_DIRECTORY = 'documents/staging';
/** Working copies and thumbnails. The system may purge them; they are rebuilt on demand. */
export const DERIVED_DIRECTORY = 'cache/derived';
/** Packs and backups handed to other apps, which read them later. Swept at start-up. */
export const TEMPORARY_DIRECTORY = 'cache/temporary';

export function getItemDirectory(itemId: string): FilePath {
  return `${ITEMS_DIRECTORY}/${itemId}`;
}

/** Resolves a record's `originalUri`, `maskUri` or `strokesUri`. */
export function getItemFilePath(itemId: string, fileName: string): FilePath {
  return `${getItemDirectory(itemId)}/${fileName}`;
}

export function getDerivedItemDirectory(itemId: string): FilePath {
  return `${DERIVED_DIRECTORY}/${itemId}`;
}

export function getDerivedPhotoDirectory(itemId: string, photoId: string): FilePath {
  return `${getDerivedItemDirectory(itemId)}/${photoId}`;
}

export function createStagingPath(): FilePath {
  return `${STAGING_DIRECTORY}/${createId()}`;
}

export function createTemporaryPath(): FilePath {
  return `${TEMPORARY_DIRECTORY}/${createId()}`;
}
