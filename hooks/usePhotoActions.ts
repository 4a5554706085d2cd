import { useTranslation } from 'react-i18next';

import { MAX_SELECTED_PHOTOS } from '../constants/limits';
import { useStores } from '../contexts/AppContext';
import type { Item, Photo } from '../types/item';
import { movePhotoToSlot, removePhoto } from '../utils/itemPhotos';
import { deselectPhoto, isSelectionFull, moveSelectedPhoto, selectPhoto } from '../utils/selection';
import { playHaptic } from './haptics';
import { useFeedback } from './useFeedback';
import { useItemUpdater } from './useItemUpdater';
import { useRootNavigation } from './useRootNavigation';

export interface PhotoActions {
  openEditor(photoId: string): void;
  toggleSelection(photo: Photo): void;
  moveToIndex(photoId: string, targetIndex: number): void;
  moveToSlot(photoId: string, slotId: string | undefined): void;
  deletePhoto(photoId: string): Promise<void>;
}

export function usePhotoActions(item: Item): PhotoActions {
  const { t } = useTranslation();
  const { itemStore } = useStores();
  const { confirm, showError, showToast } = useFeedback();
  const navigation = useRootNavigation();
  const updateItem = useItemUpdater(item.id);

  function toggleSelection(photo: Photo): void {
    if (item.selectedPhotoIds.includes(photo.id)) {
      playHaptic('light');
      updateItem((latestItem) => deselectPhoto(latestItem, photo.id));
    } else if (isSelectionFull(item)) {
      showToast(t('item.selection.limit', { limit: MAX_SELECTED_PHOTOS }), 'error');
    } else {
      playHaptic('light');
      updateItem((latestItem) => selectPhoto(latestItem, photo));
    }
  }

  async function deletePhoto(photoId: string): Promise<void> {
    const isConfirmed = await confirm({
      title: t('item.photoOptions.deleteTitle'),
      message: t('item.photoOptions.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await itemStore
        .getState()
        .commitItemChange(item.id, (latestItem) => removePhoto(latestItem, photoId))
        .catch(showError);
    }
  }

  return {
    toggleSelection,
    deletePhoto,
    openEditor: (photoId) => navigation.navigate('Editor', { itemId: item.id, photoId }),
    moveToIndex: (photoId, targetIndex) =>
      updateItem((latestItem) => moveSelectedPhoto(latestItem, photoId, targetIndex)),
    moveToSlot: (photoId, slotId) =>
      updateItem((latestItem) => movePhotoToSlot(latestItem, photoId, slotId)),
  };
}
