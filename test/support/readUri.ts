import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { mapReadError } from '../../services/storageErrors';

/** Reads a `file:`, `blob:` or `data:` URI. */
export function readUri(uri: string): Promise<Uint8Array> {
  return mapReadError(async () =>
    uri.startsWith('file:')
      ? new Uint8Array(await readFile(fileURLToPath(uri)))
      : new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  );
}
