import { useEffect, useState } from 'react';

import { useServices } from '../contexts/AppContext';
import { estimateBackupBytes } from '../services/backup/writeBackup';
import type { Item } from '../types/item';
import { ignoreError } from '../utils/ignoreError';

/** The size in bytes of a backup of `items`; undefined until it has been measured. */
export function useBackupSize(items: ReadonlyMap<string, Item>): number | undefined {
  const { fileStore } = useServices();
  const [sizeBytes, setSizeBytes] = useState<number>();

  useEffect(() => {
    const controller = new AbortController();
    estimateBackupBytes(fileStore, items.keys(), controller.signal).then(setSizeBytes, ignoreError);
    return () => controller.abort();
  }, [fileStore, items]);

  return sizeBytes;
}
