import { lightFormat } from 'date-fns/lightFormat';

import { i18n } from '../../locales/i18n';
import { throwIfCancelled } from '../../utils/scheduling';
import { writeArchive } from '../archive/writeArchive';
import { shareNewZip } from '../deliverZip';
import type { FilePath, OutputDirectory, Services } from '../interfaces';
import type { TaskOptions } from '../TaskOptions';

export interface BatchPack {
  name: string;
  path: FilePath;
}

/** Streams the packs into one outer ZIP, because a share sheet takes a single file. */
export function sharePacks(
  services: Pick<Services, 'fileStore' | 'sharing'>,
  packs: BatchPack[],
  options: TaskOptions = {},
): Promise<void> {
  const fileName = i18n.t('batch.fileName', { date: lightFormat(new Date(), 'yyyy-MM-dd-HHmm') });
  return shareNewZip(services, fileName, (path) =>
    writeArchive(services.fileStore, path, packs, options),
  );
}

export async function savePacksToDirectory(
  packs: BatchPack[],
  outputDirectory: OutputDirectory,
  { signal, onProgress }: TaskOptions,
): Promise<void> {
  for (const [index, pack] of packs.entries()) {
    throwIfCancelled(signal);
    await outputDirectory.saveFile(pack.path);
    onProgress?.((index + 1) / packs.length);
  }
}
