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
  const runWithPhotoLibraryAccess = usePhotoLibraryAccess();
  const [batchStore, setBatchStore] = useState<BatchExportStore | null>(null);

  useEffect(() => {
    if (!batchStore) {
      return;
    }
    const { runEntries, dispose } = batchStore.getState();
    void runEntries('waiting');
    return () => void dispose();
  }, [batchStore]);

  function startBatch(request: BatchRequest): Promise<void> {
    const findItem = (itemId: string, signal: AbortSignal) =>
      findItemAfterCleanUp(stores, itemId, signal);
    const createBatch = () => setBatchStore(createBatchExportStore(services, findItem, request));
    // The subscription can lapse while the screen is open.
    return runWithPro('batchExport', () =>
      request.destination === 'photos' ? runWithPhotoLibraryAccess(createBatch) : createBatch(),
    );
  }

  return { batchStore, startBatch };
}
