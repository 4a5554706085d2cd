import {
  discardPickedFiles,
  type ImportTarget,
  type PickedFile,
} from '../services/import/pickedFiles';
import { assertWithinSizeLimit } from '../services/import/validatePhoto';
import type { ImportServices } from '../services/import/workingCopy';
import { hasErrorCode } from '../types/errors';
import { getImportSlotId } from '../utils/importSlots';
import { importPhoto } from './importPhoto';
import type { ItemStore } from './itemStore';

export interface ImportFilesRequest extends ImportTarget {
  files: PickedFile[];
  signal?: AbortSignal;
  onFileStart?: (fileIndex: number) => void;
}

export interface ImportOutcome {
  importedCount: number;
  failures: { fileName: string; error: unknown }[];
}

/** Imports `files` in order, continuing past a failure. Cancelling keeps those already imported. */
export async function importFiles(
  services: ImportServices,
  itemStore: ItemStore,
  { itemId, slotId: startSlotId, files, signal, onFileStart }: ImportFilesRequest,
): Promise<ImportOutcome> {
  const outcome: ImportOutcome = { importedCount: 0, failures: [] };

  for (const [fileIndex, file] of files.entries()) {
    const item = itemStore.getState().items.get(itemId);
    const slotId = item && getImportSlotId(item, startSlotId, outcome.importedCount);
    onFileStart?.(fileIndex);
    try {
      // Refuses a very large file, such as a video, before it is copied.
      assertWithinSizeLimit(file.size ?? 0);
      await importPhoto(services, itemStore, { itemId, slotId, sourceUri: file.uri, signal });
      outcome.importedCount += 1;
    } catch (error) {
      if (hasErrorCode(error, 'cancelled')) {
        await discardPickedFiles(services.fileStore, files.slice(fileIndex));
        break;
      }
      await discardPickedFiles(services.fileStore, [file]);
      outcome.failures.push({ fileName: file.name, error });
    }
  }
  return outcome;
}
