import type { FilePath, FileStore } from '../../services/interfaces';
import { recordDevEvent } from '../devLog';

/** Chromium drops downloads beyond ten a second. */
const DOWNLOAD_INTERVAL_MS = 120;

/** Downloads the file under its own name, and logs that name as a dev event of `eventKind`. */
export async function downloadFile(
  fileStore: FileStore,
  path: FilePath,
  eventKind: 'shareSheet' | 'directory' | 'photoLibrary',
): Promise<void> {
  const link = document.createElement('a');
  link.href = await fileStore.getUri(path);
  link.download = path.slice(path.lastIndexOf('/') + 1);
  link.click();
  recordDevEvent(eventKind, link.download);
  await new Promise((resolve) => setTimeout(resolve, DOWNLOAD_INTERVAL_MS));
}
