import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';

import type { FilePath, FileStore } from '../services/interfaces';
import { mapReadError, mapWriteError } from '../services/storageErrors';

/** `Paths.join` would leave `[`, `]` and `^` unescaped, which Android's `URI.create` rejects. */
function resolveUri(path: FilePath): string {
  const [rootName, ...segments] = path.split('/');
  const root = rootName === 'documents' ? Paths.document : Paths.cache;
  return root.uri + segments.map(encodeURIComponent).join('/');
}

/** `exists` is false on a `File` that names a directory, and on a `Directory` that names a file. */
function findEntry(path: FilePath): File | Directory | undefined {
  const uri = resolveUri(path);
  return [new File(uri), new Directory(uri)].find((entry) => entry.exists);
}

function createParentDirectory(entry: File | Directory) {
  entry.parentDirectory.create({ intermediates: true, idempotent: true });
}

/** iOS cannot open a missing file for writing. */
function createAndOpenFile(path: FilePath): FileHandle {
  const file = new File(resolveUri(path));
  file.create({ intermediates: true, overwrite: true });
  return file.open(FileMode.Truncate);
}

export function createNativeFileStore(): FileStore {
  const fileStore: FileStore = {
    exists: async (path) => findEntry(path) !== undefined,

    getSize: (path) => mapReadError(() => findEntry(path)?.size ?? 0),

    listDirectory: (path) =>
      mapReadError(() => {
        const directory = new Directory(resolveUri(path));
        return (directory.exists ? directory.list() : []).map((entry) => ({
          name: entry.name,
          isDirectory: entry instanceof Directory,
        }));
      }),

    readBytes: (path) => mapReadError(() => new File(resolveUri(path)).bytes()),

    // Android's `File.write` ignores a short write on a full disk; a handle writes all or throws.
    writeBytes: (path, bytes) =>
      mapWriteError(fileStore, () => {
        const handle = createAndOpenFile(path);
        try {
          if (bytes.length > 0) {
            handle.writeBytes(bytes);
          }
        } finally {
          handle.close();
        }
      }),

    openReader: (path) =>
      mapReadError(() => {
        const file = new File(resolveUri(path));
        const handle = file.open(FileMode.ReadOnly);
        return {
          size: file.size,
          read: (offset, length) =>
            mapReadError(() => {
              handle.offset = offset;
              return handle.readBytes(length);
            }),
          close: async () => handle.close(),
        };
      }),

    openWriter: (path) =>
      mapWriteError(fileStore, () => {
        const handle = createAndOpenFile(path);
        return {
          write: (bytes) => mapWriteError(fileStore, () => handle.writeBytes(bytes)),
          close: () => mapWriteError(fileStore, () => handle.close()),
        };
      }),

    move: (sourcePath, targetPath) =>
      mapWriteError(fileStore, async () => {
        const source = findEntry(sourcePath);
        // The library would move a directory into an existing target instead of rejecting.
        if (!source || findEntry(targetPath)) {
          throw new Error(`Cannot move sourcePath=${sourcePath} to targetPath=${targetPath}`);
        }
        const targetUri = resolveUri(targetPath);
        const target = source instanceof File ? new File(targetUri) : new Directory(targetUri);
        createParentDirectory(target);
        await source.move(target);
      }),

    remove: (path) => mapWriteError(fileStore, () => findEntry(path)?.delete()),

    importFile: (sourceUri, targetPath) =>
      mapWriteError(fileStore, async () => {
        const source = new File(sourceUri);
        const target = new File(resolveUri(targetPath));
        createParentDirectory(target);
        // The camera and the pickers return file:// for the app's own temporary copies, and
        // content:// for a document that belongs to another app.
        if (sourceUri.startsWith('file:')) {
          await source.move(target);
          return;
        }
        await source.copy(target);
        // `copy` writes 0 bytes when Android's provider streams the document through a pipe.
        if (target.size === 0) {
          await fileStore.writeBytes(targetPath, await source.bytes());
        }
      }),

    getUri: async (path) => resolveUri(path),

    getFreeBytes: async () => Paths.availableDiskSpace,
  };
  return fileStore;
}
