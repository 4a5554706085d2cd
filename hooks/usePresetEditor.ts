import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Facts } from '../types/facts';
import { createId } from '../utils/createId';
import { removeById } from '../utils/lists';
import { getPresetError, getPresetFacts } from '../utils/presets';
import { getPublicFacts } from '../utils/publicFacts';
import { playHaptic } from './haptics';
import { useDiscardGuard } from './useDiscardGuard';
import { useFeedback } from './useFeedback';
import { usePresets } from './usePresets';
import { useSettings } from './useSettings';

export function usePresetEditor(presetId: string | undefined) {
  const { t } = useTranslation();
  const { showAlert } = useFeedback();
  const { presets, savePreset } = usePresets();
  const { unit } = useSettings().settings;
  const [initialFacts] = useState<Facts>(() => {
    const preset = presets.find(({ id }) => id === presetId);
    return preset ? getPresetFacts(preset) : { measurements: [], unit };
  });
  const [facts, setFacts] = useState(initialFacts);
  const { leaveScreen } = useDiscardGuard(facts !== initialFacts);

  function saveDraft(): void {
    const message = getPresetError(facts, removeById(presets, presetId));
    if (message) {
      playHaptic('error');
      void showAlert({ title: t('templates.preset.notSaved'), message });
      return;
    }
    const { brand = '', ...defaults } = getPublicFacts(facts);
    savePreset({
      id: presetId ?? createId(),
      brand: brand.trim(),
      defaults,
      updatedAt: new Date().toISOString(),
    });
    playHaptic('success');
    leaveScreen();
  }

  return { facts, setFacts, saveDraft };
}
