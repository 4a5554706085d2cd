import { useTranslation } from 'react-i18next';

import { BusyOverlay } from '../../../components/BusyOverlay';
import { Screen } from '../../../components/Screen';
import { useBatchRun } from '../../../hooks/useBatchRun';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import type { BatchExportStore } from '../../../stores/batchExportStore';
import { BatchEntryCard } from './BatchEntryCard';
import { BatchList } from './BatchList';
import { BatchProgressActions } from './BatchProgressActions';
import { BatchSummary } from './BatchSummary';

interface BatchProgressProps {
  batchStore: BatchExportStore;
}

export const BatchProgress = ({ batchStore }: BatchProgressProps) => {
  const { t } = useTranslation();
  const run = useBatchRun(batchStore);
  const isBusy = run.isRunning || run.activeTask !== null;
  useDiscardGuard(isBusy || run.hasUndeliveredPacks, {
    title: t('batch.leave.title'),
    message: t('batch.leave.message'),
    confirmLabel: t('batch.leave.confirm'),
    cancelLabel: t('batch.leave.cancel'),
  });

  return (
    <Screen
      title={t('batch.title')}
      footer={<BatchProgressActions run={run} />}
      overlay={run.activeTask && <BusyOverlay {...run.activeTask} />}
    >
      <BatchSummary run={run} />
      <BatchList
        data={run.entries}
        extraData={run.isRunning}
        keyExtractor={(entry) => entry.itemId}
        renderItem={({ item }) => <BatchEntryCard entry={item} isBatchRunning={run.isRunning} />}
      />
    </Screen>
  );
};
