import { useTranslation } from 'react-i18next';

import type { Item } from '../types/item';
import type { BrandPreset } from '../types/preferences';
import { applyPreset, findPresetConflicts, type PresetConflict } from '../utils/presets';
import { useFeedback } from './useFeedback';
import { useItemUpdater } from './useItemUpdater';

/** Returns a function that fills the blank facts of `item`, and asks before it overwrites any. */
export function useApplyPreset(item: Item) {
  const { t } = useTranslation();
  const updateItem = useItemUpdater(item.id);
  const { confirm, showToast } = useFeedback();

  function confirmOverwrite(conflicts: PresetConflict[]): Promise<boolean> {
    const lines = conflicts.map((conflict) => t('templates.preset.conflict', { ...conflict }));
    return confirm({
      title: t('templates.preset.overwriteTitle'),
      message: t('templates.preset.overwriteMessage', { conflicts: lines.join('\n') }),
      confirmLabel: t('templates.preset.overwrite'),
      cancelLabel: t('templates.preset.keep'),
    });
  }

  return async function applyPresetToItem(preset: BrandPreset): Promise<void> {
    const conflicts = findPresetConflicts(item.facts, preset);
    const canOverwrite = conflicts.length > 0 && (await confirmOverwrite(conflicts));
    updateItem((latestItem) => ({
      ...latestItem,
      facts: applyPreset(latestItem.facts, preset, canOverwrite ? 'overwrite' : 'fillBlanks'),
    }));
    showToast(t('templates.preset.applied', { brand: preset.brand }), 'success');
  };
}
