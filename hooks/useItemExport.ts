import { useTranslation } from 'react-i18next';

import { useStores } from '../contexts/AppContext';
import { saveNewZip, shareNewZip } from '../services/deliverZip';
import type { FilePath } from '../services/interfaces';
import { createPackSource, type PackSource } from '../services/pack/packSource';
import { saveToPhotoLibrary } from '../services/pack/saveToPhotoLibrary';
import { writePack } from '../services/pack/writePack';
import type { TaskOptions } from '../services/TaskOptions';
import { findItemAfterCleanUp } from '../stores/findItemAfterCleanUp';
import type { Item } from '../types/item';
import type { ExportSettings } from '../types/preferences';
import { getPackFileName } from '../utils/fileNames';
import { useFeedback } from './useFeedback';
import { usePackServices } from './usePackServices';
import { usePhotoLibraryAccess } from './usePhotoLibraryAccess';
import type { RunTask } from './useTask';

export function useItemExport(item: Item, settings: ExportSettings, runTask: RunTask) {
  const { t } = useTranslation();
  const services = usePackServices();
  const stores = useStores();
  const { showToast } = useFeedback();
  const runWithPhotoLibraryAccess = usePhotoLibraryAccess();
  const { recordPackExported } = stores.ratingStore.getState();
  const fileName = getPackFileName(item.title);

  async function loadSource({ signal }: TaskOptions): Promise<PackSource> {
    return createPackSource((await findItemAfterCleanUp(stores, item.id, signal)) ?? item);
  }

  async function writeZip(targetPath: FilePath, options: TaskOptions): Promise<void> {
    await writePack(services, await loadSource(options), settings, targetPath, options);
  }

  const shareZip = () =>
    runTask(t('export.buildingZip'), async (options) => {
      await shareNewZip(services, fileName, (path) => writeZip(path, options));
      recordPackExported();
    });

  const saveZipToDirectory = () =>
    runTask(t('export.buildingZip'), async (options) => {
      const outputDirectory = await services.sharing.pickDirectory();
      if (!outputDirectory) {
        return;
      }
      await saveNewZip(services, fileName, outputDirectory, (path) => writeZip(path, options));
      recordPackExported();
      showToast(t('export.savedToDirectory', { count: 1 }), 'success');
    });

  async function savePhotos(options: TaskOptions): Promise<void> {
    const source = await loadSource(options);
    const savedImageIds = new Set<string>();
    try {
      await saveToPhotoLibrary(services, source, settings, savedImageIds, options);
    } catch (error) {
      if (savedImageIds.size > 0) {
        showToast(t('export.partlySavedToPhotos', { count: savedImageIds.size }));
      }
      throw error;
    }
    recordPackExported();
    showToast(t('export.savedToPhotos', { count: savedImageIds.size }), 'success');
  }

  const saveToPhotos = () =>
    runWithPhotoLibraryAccess(() => runTask(t('export.savingToPhotos'), savePhotos));

  return { shareZip, saveZipToDirectory, saveToPhotos };
}
