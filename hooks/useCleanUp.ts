import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useStores } from '../contexts/AppContext';
import type { CleanUpJob, CleanUpResult } from '../stores/cleanUpStore';
import type { Item } from '../types/item';
import { getCleanUpCandidates } from '../utils/cleanUp';
import { findPhoto, setPhotoEdit } from '../utils/itemPhotos';
import { playHaptic } from './haptics';
import { useFeedback } from './useFeedback';
import { useSettings } from './useSettings';

export interface CleanUp {
  candidateCount: number;
  job: CleanUpJob | undefined;
  startCleanUp(): Promise<void>;
  revertResult(result: CleanUpResult): Promise<void>;
  dismissResults(): void;
}

export function useCleanUp(item: Item): CleanUp {
  const { t } = useTranslation();
  const { cleanUpStore, itemStore } = useStores();
  const { settings } = useSettings();
  const { confirm, showError, showToast } = useFeedback();
  const job = useStore(cleanUpStore, (state) => state.jobsByItemId[item.id]);

  async function startCleanUp(): Promise<void> {
    await cleanUpStore.getState().cleanUpItem(item, settings.cleanUp);
    if (!itemStore.getState().items.has(item.id)) {
      return;
    }
    const results = cleanUpStore.getState().jobsByItemId[item.id]?.results ?? [];
    const failureCount = results.filter((result) => result.error !== undefined).length;
    playHaptic(failureCount > 0 ? 'error' : 'success');
    // The seller may be on another tab by now, where the results are not visible.
    if (failureCount > 0) {
      showToast(t('cleanUp.failures', { count: failureCount }));
    }
  }

  async function revertResult({ photoId, revision }: CleanUpResult): Promise<void> {
    const isUnrefined = findPhoto(item, photoId)?.edit?.revision === revision;
    const isConfirmed =
      isUnrefined ||
      (await confirm({
        title: t('cleanUp.revertTitle'),
        message: t('cleanUp.revertMessage'),
        confirmLabel: t('cleanUp.revert'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      await itemStore
        .getState()
        .commitItemChange(item.id, (latestItem) => setPhotoEdit(latestItem, photoId, undefined))
        .catch(showError);
    }
  }

  return {
    candidateCount: getCleanUpCandidates(item).length,
    job,
    startCleanUp,
    revertResult,
    dismissResults: () => cleanUpStore.getState().dismissJob(item.id),
  };
}
