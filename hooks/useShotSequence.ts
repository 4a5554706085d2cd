import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices, useStores } from '../contexts/AppContext';
import { importPhoto } from '../stores/importPhoto';
import type { Item, Photo, ShotSlot } from '../types/item';
import { getPendingSlots, setSlotSkipped } from '../utils/checklist';
import { useFeedback } from './useFeedback';
import { useItemUpdater } from './useItemUpdater';

export interface ShotSequence {
  /** Undefined once Shoot All has no slot left. */
  currentSlot: ShotSlot | undefined;
  /** The photos added since the camera opened, oldest first. */
  newPhotos: Photo[];
  isShootAll: boolean;
  isRetaking: boolean;
  isSaving: boolean;
  /** Moves to the next slot at once, and resolves to whether the photo was saved. */
  saveShot(slot: ShotSlot, sourceUri: string): Promise<boolean>;
  skipSlot(): void;
  /** Returns to the slot of `photo`, which is kept until the next shot replaces it. */
  startRetake(photo: Photo): void;
  cancelRetake(): void;
}

/** Stays on `fixedSlotId`, or without it steps through the pending slots (Shoot All). */
export function useShotSequence(item: Item, fixedSlotId: string | undefined): ShotSequence {
  const { t } = useTranslation();
  const services = useServices();
  const { itemStore } = useStores();
  const updateItem = useItemUpdater(item.id);
  const { showError } = useFeedback();
  const [initialPhotoIds] = useState(() => item.photos.map((photo) => photo.id));
  const [savingSlotIds, setSavingSlotIds] = useState<string[]>([]);
  const [retakenPhoto, setRetakenPhoto] = useState<Photo>();

  const nextPendingSlot = getPendingSlots(item).find(({ id }) => !savingSlotIds.includes(id));
  const currentSlotId = fixedSlotId ?? retakenPhoto?.slotId ?? nextPendingSlot?.id;

  async function saveShot(slot: ShotSlot, sourceUri: string): Promise<boolean> {
    setSavingSlotIds((slotIds) => [...slotIds, slot.id]);
    setRetakenPhoto(undefined);
    try {
      await importPhoto(services, itemStore, {
        itemId: item.id,
        slotId: slot.id,
        sourceUri,
        replacedPhotoId: retakenPhoto?.id,
      });
      return true;
    } catch (error) {
      showError(error, t('camera.saveFailed', { slotName: slot.name }));
      return false;
    } finally {
      setSavingSlotIds((slotIds) => slotIds.filter((slotId) => slotId !== slot.id));
    }
  }

  return {
    currentSlot: item.slots.find(({ id }) => id === currentSlotId),
    newPhotos: item.photos.filter(({ id }) => !initialPhotoIds.includes(id)),
    isShootAll: fixedSlotId === undefined,
    isRetaking: retakenPhoto !== undefined,
    isSaving: savingSlotIds.length > 0,
    saveShot,
    skipSlot: () => updateItem((latestItem) => setSlotSkipped(latestItem, currentSlotId, true)),
    startRetake: setRetakenPhoto,
    cancelRetake: () => setRetakenPhoto(undefined),
  };
}
