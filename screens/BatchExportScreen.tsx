import { useBatchExport } from '../hooks/useBatchExport';
import { BatchProgress } from './components/batch/BatchProgress';
import { BatchSetup } from './components/batch/BatchSetup';

export const BatchExportScreen = () => {
  const { batchStore, startBatch } = useBatchExport();
  return batchStore ? (
    <BatchProgress batchStore={batchStore} />
  ) : (
    <BatchSetup onStart={startBatch} />
  );
};
