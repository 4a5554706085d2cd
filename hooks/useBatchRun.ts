import { sumBy } from 'es-toolkit/math';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useServices, useStores } from '../contexts/AppContext';
import { savePacksToDirectory, sharePacks } from '../services/pack/deliverBatch';
import {
  type BatchEntryStatus,
  type BatchExportStore,
  listBatchPacks,
} from '../stores/batchExportStore';
import { playHaptic } from './haptics';
import { useBlockingActivity } from './useBlockingActivity';
import { useFeedback } from './useFeedback';
import { useScreenAwake } from './useScreenAwake';
import { useTask } from './useTask';

/** The state of a started batch, and the actions that deliver its packs. */
export function useBatchRun(batchStore: BatchExportStore) {
  const { t } = useTranslation();
  const services = useServices();
  const { ratingStore } = useStores();
  const { showToast } = useFeedback();
  const { activeTask, runTask } = useTask(t('export.failed'));
  const { destination, entries, isRunning, runEntries, cancelRun } = useStore(batchStore);
  const [deliveredPackCount, setDeliveredPackCount] = useState(0);

  const packs = listBatchPacks(entries);
  const countEntries = (status: BatchEntryStatus) =>
    entries.filter((entry) => entry.status === status).length;
  const doneCount = countEntries('done');
  const failedCount = countEntries('failed');
  const progressSum = sumBy(entries, (entry) => entry.progress);
  // This turns true at most once, so a batch counts as one export for the rating rule.
  const hasDelivered = destination === 'photos' ? doneCount > 0 : deliveredPackCount > 0;

  useBlockingActivity(isRunning);
  useScreenAwake(isRunning);
  useEffect(() => {
    if (hasDelivered) {
      ratingStore.getState().recordPackExported();
    }
  }, [hasDelivered, ratingStore]);
  useEffect(
    () =>
      batchStore.subscribe((state, previousState) => {
        if (previousState.isRunning && !state.isRunning) {
          playHaptic(state.entries.every((entry) => entry.status === 'done') ? 'success' : 'error');
        }
      }),
    [batchStore],
  );

  const shareAll = () =>
    runTask(t('batch.preparingShare'), async (options) => {
      await sharePacks(services, packs, options);
      setDeliveredPackCount(packs.length);
    });

  const saveAllToDirectory = () =>
    runTask(t('batch.savingToDirectory'), async (options) => {
      const outputDirectory = await services.sharing.pickDirectory();
      if (!outputDirectory) {
        return;
      }
      await savePacksToDirectory(packs, outputDirectory, options);
      setDeliveredPackCount(packs.length);
      showToast(t('export.savedToDirectory', { count: packs.length }), 'success');
    });

  return {
    destination,
    entries,
    isRunning: isRunning || countEntries('waiting') > 0,
    progress: progressSum / Math.max(1, entries.length),
    doneCount,
    failedCount,
    stoppedCount: countEntries('stopped'),
    packCount: packs.length,
    hasUndeliveredPacks: packs.length > deliveredPackCount,
    activeTask,
    cancelRun,
    runEntries,
    shareAll,
    saveAllToDirectory,
  };
}

export type BatchRun = ReturnType<typeof useBatchRun>;
