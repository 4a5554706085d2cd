import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices, useStores } from '../contexts/AppContext';
import { createPendingImportTarget, discardPickedFiles } from '../services/import/pickedFiles';
import { takePendingLibraryFiles } from './photoPickers';
import { useFeedback } from './useFeedback';
import { useFileImporter } from './useFileImporter';
import { useRootNavigation } from './useRootNavigation';

/** Finishes an import whose picker was open when Android destroyed the app's activity. */
export function usePendingImport(): void {
  const { t } = useTranslation();
  const { fileStore, keyValueStore } = useServices();
  const { itemStore } = useStores();
  const navigation = useRootNavigation();
  const { showError, showToast } = useFeedback();
  const importPickedFiles = useFileImporter();

  async function importPendingFiles(): Promise<void> {
    const files = await takePendingLibraryFiles();
    if (files.length === 0) {
      return;
    }
    const target = await createPendingImportTarget(keyValueStore).read();
    await itemStore.getState().waitUntilLoaded();
    if (!target || !itemStore.getState().items.has(target.itemId)) {
      await discardPickedFiles(fileStore, files);
      return;
    }
    navigation.navigate('ItemDetail', { itemId: target.itemId });
    await importPickedFiles({
      ...target,
      files,
      onFileStart: (fileIndex) =>
        showToast(t('import.progress', { position: fileIndex + 1, count: files.length })),
    });
  }

  const resumeImport = useEffectEvent(() => importPendingFiles().catch(showError));
  useEffect(() => void resumeImport(), []);
}
