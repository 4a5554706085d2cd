import JSZip from 'jszip';

import { AppError } from '../../types/errors';
import type { ExportSettings } from '../../types/preferences';
import { throwIfCancelled, yieldToEventLoop } from '../../utils/scheduling';
import type { FilePath } from '../interfaces';
import type { TaskOptions } from '../TaskOptions';
import { discardPaths } from '../temporaryFiles';
import { encodePackImage, listPackImages, type PackServices } from './packImages';
import type { PackSource } from './packSource';
import { listPackTextFiles } from './packText';

/** Pauses at each file to yield: JSZip's own `setImmediate` is a microtask in React Native. */
function generateZip(zip: JSZip): Promise<Uint8Array> {
  const stream = zip.generateInternalStream({ type: 'uint8array', compression: 'STORE' });
  let previousFile: string | null = null;
  stream.on('data', (_chunk, { currentFile }) => {
    if (currentFile !== previousFile) {
      previousFile = currentFile;
      stream.pause();
      void yieldToEventLoop().then(() => stream.resume());
    }
  });
  return stream.accumulate();
}

/** Writes the ZIP of one item to `targetPath`. A failure or a cancellation leaves no file there. */
export async function writePack(
  services: PackServices,
  source: PackSource,
  settings: ExportSettings,
  targetPath: FilePath,
  { signal, onProgress }: TaskOptions = {},
): Promise<void> {
  const images = listPackImages(services, source, settings);
  if (images.length === 0) {
    throw new AppError('noPhotosSelected');
  }
  const zip = new JSZip();
  // Writing the archive is the last step.
  const stepCount = images.length + 1;
  for (const [index, image] of images.entries()) {
    zip.file(image.fileName, await encodePackImage(image, settings, signal));
    onProgress?.((index + 1) / stepCount);
  }
  for (const { fileName, text } of listPackTextFiles(source, settings)) {
    zip.file(fileName, new TextEncoder().encode(text));
  }
  const bytes = await generateZip(zip);
  try {
    await services.fileStore.writeBytes(targetPath, bytes);
    throwIfCancelled(signal);
  } catch (error) {
    await discardPaths(services.fileStore, [targetPath]);
    throw error;
  }
  onProgress?.(1);
}
