import { z } from 'zod';

import { idSchema } from '../../types/primitives';
import type { FileStore, KeyValueStore } from '../interfaces';
import { createTemporaryPath } from '../paths';
import { createStoredValue, type StoredValue } from '../records/storedValue';
import { discardPaths } from '../temporaryFiles';

export interface PickedFile {
  uri: string;
  /** For messages only: it never becomes a path, and never decides the format. */
  name: string;
  /** In bytes, when the picker reports it. */
  size?: number;
}

const importTargetSchema = z.object({ itemId: idSchema, slotId: idSchema.optional() });

export type ImportTarget = z.infer<typeof importTargetSchema>;

/** Written before the library picker opens, because Android may then destroy the activity. */
export function createPendingImportTarget(keyValueStore: KeyValueStore): StoredValue<ImportTarget> {
  return createStoredValue(keyValueStore, 'pendingImport', importTargetSchema);
}

/** Deletes the pickers' temporary copies. Other URI schemes name files that the app does not own. */
export async function discardPickedFiles(fileStore: FileStore, files: PickedFile[]): Promise<void> {
  const directory = createTemporaryPath();
  const moves = files
    .filter(({ uri }) => uri.startsWith('file:'))
    .map(({ uri }, index) => fileStore.importFile(uri, `${directory}/${index}`));
  await Promise.allSettled(moves);
  await discardPaths(fileStore, [directory]);
}
