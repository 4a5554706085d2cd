import fs from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { FilePath, FileStore } from '../../services/interfaces';
import { mapReadError, mapWriteError } from '../../services/storageErrors';
import { readUri } from './readUri';

function getTreeSize(path: string): number {
  const stats = fs.statSync(path, { throwIfNoEntry: false });
  if (!stats?.isDirectory()) {
    return stats?.size ?? 0;
  }
  return fs.readdirSync(path).reduce((total, name) => total + getTreeSize(join(path, name)), 0);
}

/** Real files under `rootDirectory`, through synchronous calls as on a phone. */
export function createNodeFileStore(rootDirectory: string): FileStore {
  const resolvePath = (path: FilePath) => join(rootDirectory, path);

  function prepareTarget(path: FilePath): string {
    fs.mkdirSync(dirname(resolvePath(path)), { recursive: true });
    return resolvePath(path);
  }

  function prepareNewTarget(targetPath: FilePath): string {
    if (fs.existsSync(resolvePath(targetPath))) {
      throw new Error(`targetPath=${targetPath} exists`);
    }
    return prepareTarget(targetPath);
  }

  const fileStore: FileStore = {
    exists: async (path) => fs.existsSync(resolvePath(path)),
    getSize: async (path) => getTreeSize(resolvePath(path)),
    getUri: async (path) => pathToFileURL(resolvePath(path)).href,
    readBytes: (path) => mapReadError(() => new Uint8Array(fs.readFileSync(resolvePath(path)))),
    remove: async (path) => fs.rmSync(resolvePath(path), { recursive: true, force: true }),

    async listDirectory(path) {
      if (!fs.existsSync(resolvePath(path))) {
        return [];
      }
      return fs
        .readdirSync(resolvePath(path), { withFileTypes: true })
        .map((entry) => ({ name: entry.name, isDirectory: entry.isDirectory() }));
    },

    writeBytes: (path, bytes) =>
      mapWriteError(fileStore, () => fs.writeFileSync(prepareTarget(path), bytes)),

    openReader: (path) =>
      mapReadError(() => {
        const descriptor = fs.openSync(resolvePath(path), 'r');
        return {
          size: fs.fstatSync(descriptor).size,
          async read(offset, length) {
            const bytes = new Uint8Array(length);
            return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, offset));
          },
          close: async () => fs.closeSync(descriptor),
        };
      }),

    openWriter: (path) =>
      mapWriteError(fileStore, () => {
        const descriptor = fs.openSync(prepareTarget(path), 'w');
        return {
          write: (bytes) => mapWriteError(fileStore, () => fs.writeFileSync(descriptor, bytes)),
          close: async () => fs.closeSync(descriptor),
        };
      }),

    move: (sourcePath, targetPath) =>
      mapWriteError(fileStore, () =>
        fs.renameSync(resolvePath(sourcePath), prepareNewTarget(targetPath)),
      ),

    // Copies, so that a test's input files stay in place.
    importFile: (sourceUri, targetPath) =>
      mapWriteError(fileStore, async () =>
        sourceUri.startsWith('file:')
          ? fs.copyFileSync(fileURLToPath(sourceUri), prepareNewTarget(targetPath))
          : fs.writeFileSync(prepareNewTarget(targetPath), await readUri(sourceUri)),
      ),

    async getFreeBytes() {
      const { bavail, bsize } = fs.statfsSync(rootDirectory);
      return bavail * bsize;
    },
  };
  fs.mkdirSync(rootDirectory, { recursive: true });
  return fileStore;
}
