import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/AppContext';
import { segmentPhoto } from '../../services/photos/segmentPhoto';
import { enqueueWork } from '../../services/workQueue';
import type { Recipe } from '../../types/edit';
import type { Photo } from '../../types/item';
import { applyCutout, DEFAULT_RECIPE, isSameRecipe } from '../../utils/edit';
import {
  applyEdit,
  createHistory,
  type RecipeUpdate,
  redoEdit,
  undoEdit,
} from '../../utils/editHistory';
import { throwIfCancelled } from '../../utils/scheduling';
import { playHaptic } from '../haptics';
import { useDiscardGuard } from '../useDiscardGuard';
import { useSettings } from '../useSettings';
import { useTask } from '../useTask';
import { useRecipeSaver } from './useRecipeSaver';

export type Editor = ReturnType<typeof useEditor>;

/** The recipe being edited, with its undo history, Auto Cutout and Save. */
export function useEditor(itemId: string, photo: Photo, savedRecipe: Recipe) {
  const { t } = useTranslation();
  const services = useServices();
  const { cleanUp } = useSettings().settings;
  const [history, setHistory] = useState(() => createHistory(savedRecipe, cleanUp.padding));
  const recipe = history.present;
  const hasUnsavedChanges = !isSameRecipe(recipe, savedRecipe);
  const { leaveScreen } = useDiscardGuard(hasUnsavedChanges);
  const { isSaving, saveRecipe } = useRecipeSaver(itemId, photo);
  const { activeTask: cutoutTask, runTask } = useTask(t('editor.cutout.auto'));

  const editRecipe = useCallback(
    (update: RecipeUpdate) => setHistory((current) => applyEdit(current, update)),
    [],
  );

  function runAutoCutout(onSuccess: () => void): void {
    void runTask(t('editor.cutout.busy'), async ({ signal }) => {
      const maskPng = await enqueueWork(() => segmentPhoto(services, itemId, photo), signal);
      throwIfCancelled(signal);
      editRecipe((current) => applyCutout(current, maskPng));
      playHaptic('success');
      onSuccess();
    });
  }

  return {
    recipe,
    editRecipe,
    canUndo: history.past.length > 0,
    undo: () => setHistory(undoEdit),
    canRedo: history.future.length > 0,
    redo: () => setHistory(redoEdit),
    canReset: !isSameRecipe(recipe, DEFAULT_RECIPE),
    resetRecipe: () => editRecipe(() => DEFAULT_RECIPE),
    cutoutTask,
    runAutoCutout,
    isSaving,
    saveAndLeave: () => (hasUnsavedChanges ? saveRecipe(recipe, leaveScreen) : leaveScreen()),
  };
}
