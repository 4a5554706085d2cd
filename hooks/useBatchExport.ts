import { useEffect, useState } from 'react';

import { useStores } from '../contexts/AppContext';
import {
  type BatchExportStore,
  type BatchRequest,
  createBatchExportStore,
} from '../stores/batchExportStore';
import { findItemAfterCleanUp } from '../stores/findItemAfterCleanUp';
import { usePackServices } from './usePackServices';
import { usePhotoLibraryAccess } from './usePhotoLibraryAccess';
import { useProGate } from './useProGate';

/** Owns one batch: `batchStore` is null until it starts, and its packs are removed on unmount. */
export function useBatchExport() {
  const services = usePackServices();
  const stores = useStores();
  const runWithPro = useProGate();
  const requestPhotoLibraryAccess = usePhotoLibraryAccess();
  const [batchStore, setBatchStore] = useState<BatchExportStore | null>(null);

  useEffect(() => {
    if (!batchStore) {
      return;
    }
    const { runEntries, dispose } = batchStore.getState();
    void runEntries('waiting');
    return () => void dispose();
  }, [batchStore]);

  const startBatch = (request: BatchRequest) =>
    runWithPro('batchExport', async () => {
      if (request.destination === 'photos' && !(await requestPhotoLibraryAccess())) {
        return;
      }
      const findItem = (itemId: string, signal: AbortSignal) =>
        findItemAfterCleanUp(stores, itemId, signal);
      setBatchStore(createBatchExportStore(services, findItem, request));
    });

  return { batchStore, startBatch };
}
