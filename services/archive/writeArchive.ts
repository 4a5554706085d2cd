import { Uint8ArrayReader, ZipWriter } from '@zip.js/zip.js/index-native.js';

import { createCheckpoint } from '../checkpoint';
import { withHandle } from '../fileHandles';
import type { FilePath, FileStore } from '../interfaces';
import type { TaskOptions } from '../TaskOptions';
import { assertFreeSpace } from '../storageErrors';
import { discardPaths } from '../temporaryFiles';
import { FileHandleReader } from './zipStreams';

export type ArchiveSource = { name: string; path: FilePath } | { name: string; bytes: Uint8Array };

async function getTotalBytes(fileStore: FileStore, sources: ArchiveSource[], signal?: AbortSignal) {
  const passCheckpoint = createCheckpoint({ signal });
  let totalBytes = 0;
  for (const source of sources) {
    totalBytes += 'path' in source ? await fileStore.getSize(source.path) : source.bytes.length;
    await passCheckpoint();
  }
  return totalBytes;
}

/**
 * Streams `sources` into an uncompressed ZIP, with ZIP64 records where sizes need them. A failure
 * or a cancellation leaves no file at `targetPath`.
 */
export async function writeArchive(
  fileStore: FileStore,
  targetPath: FilePath,
  sources: ArchiveSource[],
  options: TaskOptions = {},
): Promise<void> {
  const totalBytes = await getTotalBytes(fileStore, sources, options.signal);
  await assertFreeSpace(fileStore, totalBytes);
  const passCheckpoint = createCheckpoint(options, totalBytes);

  try {
    await withHandle(fileStore.openWriter(targetPath), async (output) => {
      const stream = new WritableStream<Uint8Array>({
        async write(chunk) {
          await passCheckpoint(chunk.length);
          await output.write(chunk);
        },
      });
      const zipWriter = new ZipWriter(stream, { level: 0, extendedTimestamp: false });
      for (const source of sources) {
        if ('path' in source) {
          await withHandle(fileStore.openReader(source.path), (input) =>
            zipWriter.add(source.name, new FileHandleReader(input)),
          );
        } else {
          await zipWriter.add(source.name, new Uint8ArrayReader(source.bytes));
        }
      }
      await zipWriter.close();
    });
  } catch (error) {
    await discardPaths(fileStore, [targetPath]);
    throw error;
  }
  options.onProgress?.(1);
}
