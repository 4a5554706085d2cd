import { createStore, get, promisifyRequest, set } from 'idb-keyval';

import type { DirectoryEntry, FilePath, FileStore } from '../../services/interfaces';
import { mapReadError, mapWriteError } from '../../services/storageErrors';
import { AppError } from '../../types/errors';
import { devSwitchStore } from '../devSwitches';

const isDiskFull = () => devSwitchStore.getState().disk === 'full';

function getDescendantRange(path: FilePath): IDBKeyRange {
  return IDBKeyRange.bound(`${path}/`, `${path}/\uffff`);
}

/** Keeps each file as a Blob in IndexedDB, keyed by its path. Directories are implicit. */
export function createBrowserFileStore(): FileStore {
  const withFiles = createStore('swingtag-files', 'files');
  const objectUrls = new Map<string, string>();

  function revokeObjectUrl(path: string) {
    const url = objectUrls.get(path);
    if (url !== undefined) {
      objectUrls.delete(path);
      // An image that is still loading `url` would log an error if it were revoked at once.
      setTimeout(() => URL.revokeObjectURL(url), 10_000);
    }
  }

  /** The path of the file at `path`, or of every file below it. */
  function listFilePaths(path: FilePath): Promise<FilePath[]> {
    return withFiles('readonly', async (files) => {
      const requests = [files.getAllKeys(path), files.getAllKeys(getDescendantRange(path))];
      return (await Promise.all(requests.map(promisifyRequest))).flat() as FilePath[];
    });
  }

  async function readBlob(path: FilePath): Promise<Blob> {
    const blob = await get<Blob>(path, withFiles);
    if (!blob) {
      throw new AppError('readFailed', { cause: `path=${path} is not a file` });
    }
    return blob;
  }

  function assertWritable(byteCount: number) {
    if (byteCount > 0 && isDiskFull()) {
      throw new AppError('storageFull');
    }
  }

  async function writeBlob(path: FilePath, blob: Blob) {
    revokeObjectUrl(path);
    // As on a phone, a write to a full disk leaves an empty file behind.
    await mapWriteError(fileStore, () => set(path, isDiskFull() ? new Blob() : blob, withFiles));
    assertWritable(blob.size);
  }

  const fileStore: FileStore = {
    exists: async (path) => (await listFilePaths(path)).length > 0,

    async getSize(path) {
      const blobs = await Promise.all((await listFilePaths(path)).map(readBlob));
      return blobs.reduce((total, blob) => total + blob.size, 0);
    },

    async listDirectory(path) {
      const entries = new Map<string, DirectoryEntry>();
      for (const filePath of await listFilePaths(path)) {
        const [name, ...descendants] = filePath.slice(path.length + 1).split('/');
        if (name) {
          entries.set(name, { name, isDirectory: descendants.length > 0 });
        }
      }
      return [...entries.values()];
    },

    readBytes: async (path) => new Uint8Array(await (await readBlob(path)).arrayBuffer()),

    writeBytes: (path, bytes) => writeBlob(path, new Blob([bytes as BlobPart])),

    async openReader(path) {
      const blob = await readBlob(path);
      return {
        size: blob.size,
        read: async (offset, length) =>
          new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
        close: async () => {},
      };
    },

    async openWriter(path) {
      const chunks: Blob[] = [];
      await writeBlob(path, new Blob());
      return {
        async write(bytes) {
          assertWritable(bytes.length);
          chunks.push(new Blob([bytes as BlobPart]));
        },
        close: () => writeBlob(path, new Blob(chunks)),
      };
    },

    move: (sourcePath, targetPath) =>
      mapWriteError(fileStore, async () => {
        const filePaths = await listFilePaths(sourcePath);
        if (filePaths.length === 0 || (await fileStore.exists(targetPath))) {
          throw new Error(`Cannot move sourcePath=${sourcePath} to targetPath=${targetPath}`);
        }
        const blobs = await Promise.all(filePaths.map(readBlob));
        await withFiles('readwrite', (files) => {
          filePaths.forEach((filePath, index) => {
            files.put(blobs[index], targetPath + filePath.slice(sourcePath.length));
            files.delete(filePath);
          });
          return promisifyRequest(files.transaction);
        });
        filePaths.forEach(revokeObjectUrl);
      }),

    async remove(path) {
      const filePaths = await listFilePaths(path);
      await withFiles('readwrite', (files) => {
        filePaths.forEach((filePath) => files.delete(filePath));
        return promisifyRequest(files.transaction);
      });
      filePaths.forEach(revokeObjectUrl);
    },

    async importFile(sourceUri, targetPath) {
      // Copies the bytes, because a picked File is only a reference to the file on disk.
      const bytes = await mapReadError(async () => (await fetch(sourceUri)).arrayBuffer());
      await writeBlob(targetPath, new Blob([bytes]));
    },

    async getUri(path) {
      const blob = await readBlob(path);
      const url = objectUrls.get(path) ?? URL.createObjectURL(blob);
      objectUrls.set(path, url);
      return url;
    },

    async getFreeBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return isDiskFull() ? 0 : quota - usage;
    },
  };
  return fileStore;
}
