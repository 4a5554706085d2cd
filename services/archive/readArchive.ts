import { ZipReader, type FileEntry } from '@zip.js/zip.js/index-native.js';

import type { FileReadHandle } from '../interfaces';
import { FileHandleReader } from './zipStreams';

export interface ArchiveEntry {
  /** Untrusted: for look-up only, never for building a path. */
  name: string;
  /** The declared uncompressed size in bytes. */
  size: number;
  isEncrypted: boolean;
  /** Streams the content. Rejects when it exceeds `size` or fails its CRC. */
  read(consumeChunk: (chunk: Uint8Array) => Promise<void>): Promise<void>;
}

function toArchiveEntry(entry: FileEntry): ArchiveEntry {
  return {
    // Some Windows tools write backslashes as separators.
    name: entry.filename.replaceAll('\\', '/'),
    size: entry.uncompressedSize,
    isEncrypted: entry.encrypted,
    async read(consumeChunk) {
      const stream = new WritableStream<Uint8Array>({ write: (chunk) => consumeChunk(chunk) });
      // Closing a failed stream would replace the error of `consumeChunk` with a TypeError.
      await entry.getData(stream, { checkSignature: true, preventClose: true });
    },
  };
}

/**
 * Calls `visitEntry` for each file in the ZIP. An entry can be read until `handle` is closed, but
 * holds about 10 KB of memory, so callers must not keep them all.
 */
export async function visitArchiveEntries(
  handle: FileReadHandle,
  visitEntry: (entry: ArchiveEntry, entryIndex: number) => Promise<void>,
): Promise<void> {
  let entryIndex = 0;
  for await (const entry of new ZipReader(new FileHandleReader(handle)).getEntriesGenerator()) {
    if (!entry.directory) {
      await visitEntry(toArchiveEntry(entry), entryIndex);
    }
    entryIndex += 1;
  }
}
