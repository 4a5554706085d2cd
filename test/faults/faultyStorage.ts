import type { FilePath, FileStore, KeyValueStore } from '../../services/interfaces';
import type { RecordStorage } from '../../services/records/layout';
import { AppError } from '../../types/errors';
import type { Device } from '../support/device';
import { readUri } from '../support/readUri';

const getFirstHalf = (bytes: Uint8Array) => bytes.subarray(0, bytes.length >> 1);

/**
 * Wraps `device` so that the write for which `isFaulty` returns true is cut short and rejects. File
 * writes keep half their bytes and directory removals half their files; `onFault` then runs.
 */
export function createFaultyStorage(
  device: Device,
  isFaulty: () => boolean,
  onFault: () => void,
): RecordStorage {
  const files = device.fileStore;

  async function runWrite<Result>(write: () => Promise<Result>, writePart?: () => Promise<void>) {
    if (!isFaulty()) {
      return write();
    }
    await writePart?.();
    onFault();
    throw new AppError('storageFull');
  }

  async function writeHalf(path: FilePath, bytes: Uint8Array) {
    // Creating an empty file is a single system call.
    if (bytes.length > 0) {
      await files.writeBytes(path, getFirstHalf(bytes));
    }
  }

  async function removeHalf(directory: FilePath) {
    const paths = [...files.files.keys()].filter((path) => path.startsWith(`${directory}/`));
    for (const path of paths.slice(0, Math.ceil(paths.length / 2))) {
      await files.remove(path as FilePath);
    }
  }

  const fileStore: FileStore = {
    ...files,
    move: (sourcePath, targetPath) => runWrite(() => files.move(sourcePath, targetPath)),
    remove: (path) =>
      runWrite(
        () => files.remove(path),
        () => removeHalf(path),
      ),
    writeBytes: (path, bytes) =>
      runWrite(
        () => files.writeBytes(path, bytes),
        () => writeHalf(path, bytes),
      ),
    importFile: (sourceUri, path) =>
      runWrite(
        () => files.importFile(sourceUri, path),
        async () => writeHalf(path, await readUri(sourceUri)),
      ),
    async openWriter(path) {
      const handle = await runWrite(() => files.openWriter(path));
      return {
        close: () => runWrite(handle.close, handle.close),
        write: (bytes) =>
          runWrite(
            () => handle.write(bytes),
            () => handle.write(getFirstHalf(bytes)),
          ),
      };
    },
  };

  const keyValueStore: KeyValueStore = {
    ...device.keyValueStore,
    setItem: (key, value) => runWrite(() => device.keyValueStore.setItem(key, value)),
    removeItem: (key) => runWrite(() => device.keyValueStore.removeItem(key)),
  };

  return { fileStore, keyValueStore };
}
