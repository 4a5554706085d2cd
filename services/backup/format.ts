import type { Item } from '../../types/item';
import { getItemFileNames } from '../../utils/itemFiles';

export const MANIFEST_NAME = 'manifest.json';

/** An original, a mask or a stroke file. */
export interface BackupFile {
  itemId: string;
  fileName: string;
  /** Its name in the ZIP, relative to the manifest. */
  entryName: string;
}

export function listBackupFiles(items: readonly Item[]): BackupFile[] {
  return items.flatMap((item) =>
    getItemFileNames(item).map((fileName) => ({
      itemId: item.id,
      fileName,
      entryName: `items/${item.id}/${fileName}`,
    })),
  );
}
