import type { Size } from '../types/geometry';
import type { Item } from '../types/item';
import type { ExportRatio, ExportSettings } from '../types/preferences';
import { hasVisibleCutout } from './edit';
import { getSelectedPhotos } from './selection';

export const EXPORT_ASPECT_RATIOS: Record<ExportRatio, number> = {
  '1:1': 1,
  '4:5': 4 / 5,
  '3:4': 3 / 4,
};

export function getExportSize(ratio: ExportRatio, longEdge: number): Size {
  return { width: Math.floor(longEdge * EXPORT_ASPECT_RATIOS[ratio]), height: longEdge };
}

export function allowsTransparency({
  format,
  originalBackgrounds,
}: Pick<ExportSettings, 'format' | 'originalBackgrounds'>): boolean {
  return format === 'png' && !originalBackgrounds;
}

export function hasSelectedCutout(item: Item): boolean {
  return getSelectedPhotos(item).some((photo) => hasVisibleCutout(photo.edit));
}
