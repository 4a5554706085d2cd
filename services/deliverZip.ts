import type { FilePath, FileStore, OutputDirectory, Services } from './interfaces';
import { createTemporaryPath } from './paths';
import { discardPaths } from './temporaryFiles';

type FileTask = (path: FilePath) => Promise<void>;

/** Returns the temporary directory that holds the delivered ZIP. A failure removes it. */
async function deliverNewZip(
  fileStore: FileStore,
  fileName: string,
  writeZip: FileTask,
  deliverZip: FileTask,
): Promise<FilePath> {
  const temporaryDirectory = createTemporaryPath();
  const path: FilePath = `${temporaryDirectory}/${fileName}`;
  try {
    await writeZip(path);
    await deliverZip(path);
    return temporaryDirectory;
  } catch (error) {
    await discardPaths(fileStore, [temporaryDirectory]);
    throw error;
  }
}

/**
 * Resolves when the share sheet closes. The receiving app may read the file after that, so it is
 * left for the next start-up to sweep.
 */
export async function shareNewZip(
  { fileStore, sharing }: Pick<Services, 'fileStore' | 'sharing'>,
  fileName: string,
  writeZip: FileTask,
): Promise<void> {
  await deliverNewZip(fileStore, fileName, writeZip, sharing.shareZip);
}

export async function saveNewZip(
  { fileStore }: Pick<Services, 'fileStore'>,
  fileName: string,
  outputDirectory: OutputDirectory,
  writeZip: FileTask,
): Promise<void> {
  const temporaryDirectory = await deliverNewZip(
    fileStore,
    fileName,
    writeZip,
    outputDirectory.saveFile,
  );
  await discardPaths(fileStore, [temporaryDirectory]);
}
