import { useMemo } from 'react';

import { listPackImages, type PackImage } from '../services/pack/packImages';
import { createPackSource } from '../services/pack/packSource';
import type { Item } from '../types/item';
import type { ExportSettings } from '../types/preferences';
import { usePackServices } from './usePackServices';

/** The images of a pack. Their identity changes only with the settings that alter their pixels. */
export function usePackImages(item: Item, settings: ExportSettings): PackImage[] {
  const services = usePackServices();
  const { ratio, format, fitMode, transparent, originalBackgrounds, promoCard } = settings;
  return useMemo(
    () =>
      listPackImages(services, createPackSource(item), {
        ratio,
        format,
        fitMode,
        transparent,
        originalBackgrounds,
        promoCard,
      }),
    [services, item, ratio, format, fitMode, transparent, originalBackgrounds, promoCard],
  );
}
