import type { SkImage, SkParagraphBuilder } from '@shopify/react-native-skia';

import { withAsyncDisposal } from '../../imaging/disposal';
import { renderPromoCard } from '../../imaging/promoCard';
import { ImageFormat } from '../../imaging/skiaEnums';
import type { Photo } from '../../types/item';
import type { ExportSettings } from '../../types/preferences';
import {
  allowsTransparency,
  EXPORT_ASPECT_RATIOS,
  getExportSize,
} from '../../utils/exportSettings';
import { getPhotoFileName, getPromoCardFileName } from '../../utils/fileNames';
import { throwIfCancelled, yieldToEventLoop } from '../../utils/scheduling';
import type { Services } from '../interfaces';
import { renderPhoto } from '../photos/renderPhoto';
import { enqueueWork } from '../workQueue';
import type { PackSource } from './packSource';
import { getPromoSubtitle } from './packText';

export const EXPORT_JPEG_QUALITY = 92;

export type PackServices = Pick<Services, 'skia' | 'fileStore' | 'photoDecoder'> & {
  loadPromoParagraphBuilder(): Promise<SkParagraphBuilder>;
};

type ImageSettings = Omit<ExportSettings, 'longEdge' | 'includeText' | 'includeDetails'>;

/** A finished photo or the promo card. Previews and exports call the same `render`. */
export interface PackImage {
  /** Stays the same when the selection is reordered. */
  id: string;
  fileName: string;
  aspectRatio: number;
  /** The caller disposes the result. */
  render(longEdge: number): Promise<SkImage>;
}

function createPromoCardImage(
  services: PackServices,
  source: PackSource,
  cover: Photo,
  settings: ImageSettings,
): PackImage {
  return {
    id: 'promo',
    fileName: getPromoCardFileName(settings.format),
    aspectRatio: 1,
    render: async (edge) =>
      renderPromoCard(services.skia, await services.loadPromoParagraphBuilder(), {
        edge,
        title: source.title,
        subtitle: getPromoSubtitle(source),
        renderCover: (size) =>
          renderPhoto(services, source.itemId, cover, {
            ...size,
            fitMode: 'fit',
            transparent: false,
            originalBackground: settings.originalBackgrounds,
          }),
      }),
  };
}

/** The selected photos in buyer order, then the promo card. Empty when no photo is selected. */
export function listPackImages(
  services: PackServices,
  source: PackSource,
  settings: ImageSettings,
): PackImage[] {
  const { ratio, format, fitMode, transparent, originalBackgrounds } = settings;
  const images = source.shots.map<PackImage>(({ photo, slotName }, index) => ({
    id: photo.id,
    fileName: getPhotoFileName(index, slotName, format),
    aspectRatio: EXPORT_ASPECT_RATIOS[ratio],
    render: (longEdge) =>
      renderPhoto(services, source.itemId, photo, {
        ...getExportSize(ratio, longEdge),
        fitMode,
        transparent: transparent && allowsTransparency(settings),
        originalBackground: originalBackgrounds,
      }),
  }));
  const cover = source.shots[0]?.photo;
  return cover && settings.promoCard
    ? [...images, createPromoCardImage(services, source, cover, settings)]
    : images;
}

/** Encodes from rendered pixels alone, so no metadata of the original can reach the result. */
export function encodePackImage(
  image: PackImage,
  { longEdge, format }: ExportSettings,
  signal?: AbortSignal,
): Promise<Uint8Array> {
  const encodeImage = () =>
    withAsyncDisposal(async (track) => {
      const pixels = track(await image.render(longEdge));
      await yieldToEventLoop();
      throwIfCancelled(signal);
      return format === 'png'
        ? pixels.encodeToBytes(ImageFormat.PNG)
        : pixels.encodeToBytes(ImageFormat.JPEG, EXPORT_JPEG_QUALITY);
    });
  return enqueueWork(encodeImage, signal);
}
