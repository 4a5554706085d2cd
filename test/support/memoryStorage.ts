import { posix } from 'node:path';

import type { FilePath, FileStore, KeyValueStore } from '../../services/interfaces';
import { AppError } from '../../types/errors';
import { readUri } from './readUri';

/** Android cannot read back a larger value. */
const MAX_VALUE_BYTES = 2 * 1024 * 1024;

export interface MemoryFileStore extends FileStore {
  /** The content of every file, by path. */
  files: ReadonlyMap<string, Uint8Array>;
  /** A write past this total size stores what fits and rejects with `storageFull`. */
  capacityBytes: number;
  openHandleCount: number;
}

export interface MemoryKeyValueStore extends KeyValueStore {
  values: Map<string, string>;
}

const isWithin = (path: string, root: string) => path === root || path.startsWith(`${root}/`);

export function createMemoryFileStore(
  initialFiles: Iterable<[string, Uint8Array]> = [],
): MemoryFileStore {
  const files = new Map<string, Uint8Array>();
  const directories = new Set<string>();

  const hasEntry = (path: string) => files.has(path) || directories.has(path);
  const listTree = (root: string) =>
    [...directories, ...files.keys()].filter((path) => isWithin(path, root));
  const sumSizes = (paths: Iterable<string>) =>
    [...paths].reduce((total, path) => total + (files.get(path)?.length ?? 0), 0);
  const getFreeBytes = () => Math.max(0, fileStore.capacityBytes - sumSizes(files.keys()));

  function createDirectory(path: string) {
    for (let directory = path; directory !== '.'; directory = posix.dirname(directory)) {
      directories.add(directory);
    }
  }

  function setFile(path: string, bytes: Uint8Array) {
    if (directories.has(path) || posix.normalize(path) !== path) {
      throw new AppError('writeFailed', { cause: `path=${path} is not a valid file path` });
    }
    createDirectory(posix.dirname(path));
    files.set(path, bytes);
  }

  function getFile(path: FilePath): Uint8Array {
    const bytes = files.get(path);
    if (!bytes) {
      throw new AppError('readFailed', { cause: `path=${path} is not a file` });
    }
    return bytes;
  }

  function appendBytes(path: FilePath, bytes: Uint8Array) {
    const freeBytes = getFreeBytes();
    setFile(path, new Uint8Array(Buffer.concat([getFile(path), bytes.subarray(0, freeBytes)])));
    if (bytes.length > freeBytes) {
      throw new AppError('storageFull');
    }
  }

  function removeTree(root: FilePath) {
    for (const path of listTree(root)) {
      files.delete(path);
      directories.delete(path);
    }
  }

  function assertAbsent(targetPath: FilePath) {
    if (hasEntry(targetPath)) {
      throw new AppError('writeFailed', { cause: `targetPath=${targetPath} exists` });
    }
  }

  async function closeHandle() {
    fileStore.openHandleCount -= 1;
  }

  const fileStore: MemoryFileStore = {
    files,
    capacityBytes: 64e9,
    openHandleCount: 0,
    exists: async (path) => hasEntry(path),
    getSize: async (path) => sumSizes(listTree(path)),
    getFreeBytes: async () => getFreeBytes(),
    readBytes: async (path) => new Uint8Array(getFile(path)),
    remove: async (path) => removeTree(path),
    getUri: async (path) => URL.createObjectURL(new Blob([new Uint8Array(getFile(path))])),

    listDirectory: async (directory) =>
      listTree(directory)
        .filter((path) => posix.dirname(path) === directory)
        .map((path) => ({ name: posix.basename(path), isDirectory: directories.has(path) })),

    async writeBytes(path, bytes) {
      setFile(path, new Uint8Array());
      appendBytes(path, bytes);
    },

    async openReader(path) {
      const bytes = getFile(path);
      fileStore.openHandleCount += 1;
      return {
        size: bytes.length,
        read: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
        close: closeHandle,
      };
    },

    async openWriter(path) {
      setFile(path, new Uint8Array());
      fileStore.openHandleCount += 1;
      return { write: async (bytes) => appendBytes(path, bytes), close: closeHandle };
    },

    async move(sourcePath, targetPath) {
      assertAbsent(targetPath);
      if (!hasEntry(sourcePath)) {
        throw new AppError('writeFailed', { cause: `sourcePath=${sourcePath} does not exist` });
      }
      for (const path of listTree(sourcePath)) {
        const movedPath = targetPath + path.slice(sourcePath.length);
        const bytes = files.get(path);
        if (bytes) {
          setFile(movedPath, bytes);
        } else {
          createDirectory(movedPath);
        }
      }
      removeTree(sourcePath);
    },

    async importFile(sourceUri, targetPath) {
      assertAbsent(targetPath);
      await fileStore.writeBytes(targetPath, await readUri(sourceUri));
    },
  };

  for (const [path, bytes] of initialFiles) {
    setFile(path, bytes);
  }
  return fileStore;
}

export function createMemoryKeyValueStore(
  initialValues: Iterable<[string, string]> = [],
): MemoryKeyValueStore {
  const values = new Map(initialValues);
  return {
    values,
    getAllKeys: async () => [...values.keys()],
    async getItem(key) {
      const value = values.get(key) ?? null;
      if (value !== null && Buffer.byteLength(value) > MAX_VALUE_BYTES) {
        throw new Error(`Row too big to fit into CursorWindow: key=${key}`);
      }
      return value;
    },
    async setItem(key, value) {
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
  };
}
