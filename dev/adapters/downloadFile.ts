import type { FilePath, FileStore } from '../../services/interfaces';
import { recordDevEvent } from '../devLog';

export type DownloadDestination = 'shareSheet' | 'directory' | 'photoLibrary';

/** Chromium drops downloads beyond ten a second. */
const DOWNLOAD_INTERVAL_MS = 120;

/** Downloads the file under its own name, and logs that name as a dev event of kind `destination`. */
export async function downloadFile(
  fileStore: FileStore,
  path: FilePath,
  destination: DownloadDestination,
): Promise<void> {
  const link = document.createElement('a');
  link.href = await fileStore.getUri(path);
  link.download = path.slice(path.lastIndexOf('/') + 1);
  link.click();
  recordDevEvent(destination, link.download);
  await new Promise((resolve) => setTimeout(resolve, DOWNLOAD_INTERVAL_MS));
}
