import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ShotTemplate, TemplateSlot } from '../types/preferences';
import { createId } from '../utils/createId';
import { getDefaultTemplate } from '../utils/defaultPreferences';
import { moveElement, removeById, upsertById } from '../utils/lists';
import { MAX_TEMPLATE_SLOTS, validateTemplate } from '../utils/templates';
import { playHaptic } from './haptics';
import { useDiscardGuard } from './useDiscardGuard';
import { useFeedback } from './useFeedback';
import { useTemplates } from './useTemplates';

export interface SlotDraft extends TemplateSlot {
  /** Keeps a row's input mounted while the row moves. Not stored. */
  id: string;
}

interface TemplateDraft {
  name: string;
  slots: SlotDraft[];
}

/** A new template starts with the default shots, which most templates only vary. */
function createDraft(template: ShotTemplate | undefined): TemplateDraft {
  const { slots } = template ?? getDefaultTemplate();
  return { name: template?.name ?? '', slots: slots.map((slot) => ({ ...slot, id: createId() })) };
}

export function useTemplateEditor(templateId: string | undefined) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const { allTemplates, saveTemplate } = useTemplates();
  const [initialDraft] = useState(() =>
    createDraft(allTemplates.find(({ id }) => id === templateId)),
  );
  const [draft, setDraft] = useState(initialDraft);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { leaveScreen } = useDiscardGuard(draft !== initialDraft);
  const errors = validateTemplate(draft, removeById(allTemplates, templateId));

  function setSlots(slots: SlotDraft[]): void {
    setDraft({ ...draft, slots });
  }

  function addSlot(): void {
    if (draft.slots.length >= MAX_TEMPLATE_SLOTS) {
      showToast(t('templates.errors.tooManyShots', { maxCount: MAX_TEMPLATE_SLOTS }), 'error');
      return;
    }
    setSlots([...draft.slots, { id: createId(), name: '', isWholeGarment: false }]);
  }

  function saveDraft(): void {
    const firstError = errors.nameError ?? errors.slotErrors.find(Boolean);
    if (firstError) {
      setHasSubmitted(true);
      // The field that shows the same message may be scrolled out of view.
      showToast(firstError, 'error');
      return;
    }
    saveTemplate({
      id: templateId ?? createId(),
      name: draft.name.trim(),
      slots: draft.slots.map(({ name, isWholeGarment }) => ({ name: name.trim(), isWholeGarment })),
      builtIn: false,
      updatedAt: new Date().toISOString(),
    });
    playHaptic('success');
    leaveScreen();
  }

  return {
    draft,
    errors: hasSubmitted ? errors : undefined,
    setName: (name: string) => setDraft({ ...draft, name }),
    addSlot,
    updateSlot: (slot: SlotDraft) => setSlots(upsertById(draft.slots, slot)),
    removeSlot: (slotId: string) => setSlots(removeById(draft.slots, slotId)),
    moveSlot: (sourceIndex: number, targetIndex: number) =>
      setSlots(moveElement(draft.slots, sourceIndex, targetIndex)),
    saveDraft,
  };
}
