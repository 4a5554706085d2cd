import { useStore } from 'zustand';

import { useStores } from '../contexts/AppContext';
import type { ShotTemplate } from '../types/preferences';
import { getDefaultTemplate } from '../utils/defaultPreferences';
import { moveElement, removeById, upsertById } from '../utils/lists';

export function useTemplates() {
  const { preferencesStore } = useStores();
  const customTemplates = useStore(preferencesStore, (state) => state.preferences.templates);

  function setTemplates(templates: ShotTemplate[]): void {
    preferencesStore.getState().updatePreferences((preferences) => ({ ...preferences, templates }));
  }

  return {
    customTemplates,
    allTemplates: [getDefaultTemplate(), ...customTemplates],
    saveTemplate: (template: ShotTemplate) => setTemplates(upsertById(customTemplates, template)),
    deleteTemplate: (templateId: string) => setTemplates(removeById(customTemplates, templateId)),
    moveTemplate: (sourceIndex: number, targetIndex: number) =>
      setTemplates(moveElement(customTemplates, sourceIndex, targetIndex)),
  };
}
