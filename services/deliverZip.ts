import type { FilePath, OutputDirectory, Services } from './interfaces';
import { createTemporaryPath } from './paths';
import { discardPaths } from './temporaryFiles';

type WriteZip = (targetPath: FilePath) => Promise<void>;

/**
 * Writes a temporary ZIP and resolves when its share sheet closes. The receiving app may read the
 * file after that, so on success it is left for the next start-up to sweep.
 */
export async function shareNewZip(
  { fileStore, sharing }: Pick<Services, 'fileStore' | 'sharing'>,
  fileName: string,
  writeZip: WriteZip,
): Promise<void> {
  const temporaryDirectory = createTemporaryPath();
  const path: FilePath = `${temporaryDirectory}/${fileName}`;
  try {
    await writeZip(path);
    await sharing.shareZip(path);
  } catch (error) {
    await discardPaths(fileStore, [temporaryDirectory]);
    throw error;
  }
}

export async function saveNewZip(
  { fileStore }: Pick<Services, 'fileStore'>,
  fileName: string,
  outputDirectory: OutputDirectory,
  writeZip: WriteZip,
): Promise<void> {
  const temporaryDirectory = createTemporaryPath();
  const path: FilePath = `${temporaryDirectory}/${fileName}`;
  try {
    await writeZip(path);
    await outputDirectory.saveFile(path);
  } finally {
    await discardPaths(fileStore, [temporaryDirectory]);
  }
}
