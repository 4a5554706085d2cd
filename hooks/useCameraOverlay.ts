import { useMemo, useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useStores } from '../contexts/AppContext';
import type { Item, ShotSlot } from '../types/item';
import type { CameraSettings } from '../types/preferences';
import { findPhoto } from '../utils/itemPhotos';
import { findPreviousSlotPhoto, type OverlayPhoto } from '../utils/overlayPhotos';
import { useCameraSettings } from './useCameraSettings';

export interface CameraOverlay {
  /** What the overlay shows while it is on; undefined until there is a photo to show. */
  overlayPhoto: OverlayPhoto | undefined;
  /** Follows the slider during a drag, before `saveOpacity` stores the result. */
  opacity: SharedValue<number>;
  quarterTurns: number;
  isPickerVisible: boolean;
  toggleOverlay(): void;
  saveOpacity(opacity: number): void;
  turnOverlay(): void;
  openPicker(): void;
  closePicker(): void;
  choosePhoto(overlayPhoto: OverlayPhoto): void;
}

function findChosenPhoto(
  items: ReadonlyMap<string, Item>,
  reference: CameraSettings['overlayPhoto'],
): OverlayPhoto | undefined {
  const item = reference && items.get(reference.itemId);
  const photo = item && findPhoto(item, reference.photoId);
  return photo ? { item, photo } : undefined;
}

/** Shoot All prefers the previous item's photo of `slot`, unless another is chosen for that slot. */
export function useCameraOverlay(item: Item, slot: ShotSlot, isShootAll: boolean): CameraOverlay {
  const { itemStore } = useStores();
  const items = useStore(itemStore, (state) => state.items);
  const { cameraSettings, updateCameraSettings } = useCameraSettings();
  const opacity = useSharedValue(cameraSettings.overlayOpacity);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const [overriddenSlotId, setOverriddenSlotId] = useState<string>();
  const [turn, setTurn] = useState<{ photoId?: string; quarterTurns: number }>({ quarterTurns: 0 });

  const chosenPhoto = findChosenPhoto(items, cameraSettings.overlayPhoto);
  const previousPhoto = useMemo(
    () => findPreviousSlotPhoto(items.values(), item, slot),
    [items, item, slot],
  );
  const overlayPhoto =
    isShootAll && overriddenSlotId !== slot.id
      ? (previousPhoto ?? chosenPhoto)
      : (chosenPhoto ?? previousPhoto);
  const photoId = overlayPhoto?.photo.id;
  const quarterTurns = turn.photoId === photoId ? turn.quarterTurns : 0;

  return {
    overlayPhoto,
    opacity,
    quarterTurns,
    isPickerVisible,
    toggleOverlay: () => {
      const isOverlayEnabled = !cameraSettings.isOverlayEnabled;
      updateCameraSettings({ isOverlayEnabled });
      setIsPickerVisible(isOverlayEnabled && !overlayPhoto);
    },
    saveOpacity: (overlayOpacity) => {
      opacity.set(overlayOpacity);
      updateCameraSettings({ overlayOpacity });
    },
    turnOverlay: () => setTurn({ photoId, quarterTurns: (quarterTurns + 1) % 4 }),
    openPicker: () => setIsPickerVisible(true),
    closePicker: () => setIsPickerVisible(false),
    choosePhoto: (choice) => {
      updateCameraSettings({ overlayPhoto: { itemId: choice.item.id, photoId: choice.photo.id } });
      setOverriddenSlotId(slot.id);
      setIsPickerVisible(false);
    },
  };
}
