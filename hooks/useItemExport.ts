import { useTranslation } from 'react-i18next';

import { useStores } from '../contexts/AppContext';
import { saveNewZip, shareNewZip } from '../services/deliverZip';
import { createPackSource } from '../services/pack/packSource';
import { saveToPhotoLibrary } from '../services/pack/saveToPhotoLibrary';
import { writePack } from '../services/pack/writePack';
import type { Item } from '../types/item';
import type { ExportSettings } from '../types/preferences';
import { getPackFileName } from '../utils/fileNames';
import { playHaptic } from './haptics';
import { useFeedback } from './useFeedback';
import { usePackServices } from './usePackServices';
import { usePhotoLibraryAccess } from './usePhotoLibraryAccess';
import { useTask } from './useTask';

export function useItemExport(item: Item, settings: ExportSettings) {
  const { t } = useTranslation();
  const services = usePackServices();
  const { recordPackExported } = useStores().ratingStore.getState();
  const { showToast } = useFeedback();
  const requestPhotoLibraryAccess = usePhotoLibraryAccess();
  const { activeTask, runTask } = useTask(t('export.failed'));

  const shareZip = () =>
    runTask(t('export.buildingZip'), async (options) => {
      const source = createPackSource(item);
      await shareNewZip(services, getPackFileName(source.title), (path) =>
        writePack(services, source, settings, path, options),
      );
      recordPackExported();
    });

  const saveZipToDirectory = () =>
    runTask(t('export.buildingZip'), async (options) => {
      const outputDirectory = await services.sharing.pickDirectory();
      if (!outputDirectory) {
        return;
      }
      const source = createPackSource(item);
      await saveNewZip(services, getPackFileName(source.title), outputDirectory, (path) =>
        writePack(services, source, settings, path, options),
      );
      recordPackExported();
      playHaptic('success');
      showToast(t('export.savedToDirectory', { count: 1 }));
    });

  const saveToPhotos = () =>
    runTask(t('export.savingToPhotos'), async (options) => {
      if (!(await requestPhotoLibraryAccess())) {
        return;
      }
      const savedImageIds = new Set<string>();
      try {
        await saveToPhotoLibrary(
          services,
          createPackSource(item),
          settings,
          savedImageIds,
          options,
        );
        recordPackExported();
        playHaptic('success');
      } finally {
        // Photos saved before a failure or a cancellation stay in the library.
        if (savedImageIds.size > 0) {
          showToast(t('export.savedToPhotos', { count: savedImageIds.size }));
        }
      }
    });

  return { activeTask, shareZip, saveZipToDirectory, saveToPhotos };
}
