import { useTranslation } from 'react-i18next';

import { useServices, useStores } from '../../contexts/AppContext';
import { stageEdit } from '../../services/photos/stageEdit';
import type { Recipe } from '../../types/edit';
import type { Photo } from '../../types/item';
import { setPhotoEdit } from '../../utils/itemPhotos';
import { useTask } from '../useTask';

export function useRecipeSaver(itemId: string, photo: Photo) {
  const { t } = useTranslation();
  const services = useServices();
  const { itemStore } = useStores();
  const { activeTask, runTask } = useTask(t('editor.saveFailed'));

  /** Shows a failure itself, and then does not call `onSaved`. */
  function saveRecipe(recipe: Recipe, onSaved: () => void): void {
    void runTask(t('common.save'), async () => {
      const { edit, stagedFiles } = await stageEdit(services, photo, recipe);
      await itemStore
        .getState()
        .commitItemChange(itemId, (item) => setPhotoEdit(item, photo.id, edit), stagedFiles);
      onSaved();
    });
  }

  return { isSaving: activeTask !== null, saveRecipe };
}
