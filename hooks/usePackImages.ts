import { useMemo } from 'react';

import { listPackImages, type PackImage } from '../services/pack/packImages';
import type { PackSource } from '../services/pack/packSource';
import type { ExportSettings } from '../types/preferences';
import { usePackServices } from './usePackServices';

/** The images of a pack. Their identity changes only with the settings that alter their pixels. */
export function usePackImages(source: PackSource, settings: ExportSettings): PackImage[] {
  const services = usePackServices();
  const { ratio, format, fitMode, transparent, originalBackgrounds, promoCard } = settings;
  return useMemo(
    () =>
      listPackImages(services, source, {
        ratio,
        format,
        fitMode,
        transparent,
        originalBackgrounds,
        promoCard,
      }),
    [services, source, ratio, format, fitMode, transparent, originalBackgrounds, promoCard],
  );
}
