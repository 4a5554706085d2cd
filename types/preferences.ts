import { z } from 'zod';

import { paddingSchema } from './edit';
import { publicFactsSchema, unitSchema } from './facts';
import { hexColorSchema, idSchema, timestampSchema } from './primitives';

export const EXPORT_RATIOS = ['1:1', '4:5', '3:4'] as const;
export const EXPORT_FORMATS = ['jpeg', 'png'] as const;
export const EXPORT_LONG_EDGES = [1080, 1600, 2048] as const;
export const EXPORT_FIT_MODES = ['fit', 'fill'] as const;
export const TIMER_DURATIONS_SECONDS = [0, 3, 10] as const;
export const MIN_OVERLAY_OPACITY = 0.2;
export const MAX_OVERLAY_OPACITY = 0.6;

const exportSettingsSchema = z.object({
  ratio: z.enum(EXPORT_RATIOS),
  format: z.enum(EXPORT_FORMATS),
  longEdge: z.literal(EXPORT_LONG_EDGES),
  fitMode: z.enum(EXPORT_FIT_MODES),
  transparent: z.boolean(),
  originalBackgrounds: z.boolean(),
  includeText: z.boolean(),
  includeDetails: z.boolean(),
  promoCard: z.boolean(),
});

const cameraSettingsSchema = z.object({
  isGridVisible: z.boolean(),
  timerSeconds: z.literal(TIMER_DURATIONS_SECONDS),
  isOverlayEnabled: z.boolean(),
  overlayOpacity: z.number().min(MIN_OVERLAY_OPACITY).max(MAX_OVERLAY_OPACITY),
  overlayPhoto: z.object({ itemId: idSchema, photoId: idSchema }).nullable(),
});

const settingsSchema = z.object({
  /** The unit that new items start with. */
  unit: unitSchema,
  exportDefaults: exportSettingsSchema,
  camera: cameraSettingsSchema,
  cleanUp: z.object({ backgroundHex: hexColorSchema, padding: paddingSchema }),
});

const templateSlotSchema = z.object({ name: z.string(), isWholeGarment: z.boolean() });

const shotTemplateSchema = z.object({
  id: idSchema,
  name: z.string(),
  slots: z.array(templateSlotSchema).min(1),
  builtIn: z.boolean(),
  updatedAt: timestampSchema,
});

const brandPresetSchema = z.object({
  id: idSchema,
  brand: z.string(),
  defaults: publicFactsSchema.omit({ brand: true }),
  updatedAt: timestampSchema,
});

/** Everything the seller configures outside an item. Backups include it. */
export const preferencesSchema = z.object({
  settings: settingsSchema,
  templates: z.array(shotTemplateSchema),
  presets: z.array(brandPresetSchema),
});

export type ExportSettings = z.infer<typeof exportSettingsSchema>;
export type ExportRatio = ExportSettings['ratio'];
export type CameraSettings = z.infer<typeof cameraSettingsSchema>;
export type Settings = z.infer<typeof settingsSchema>;
export type TemplateSlot = z.infer<typeof templateSlotSchema>;
export type ShotTemplate = z.infer<typeof shotTemplateSchema>;
export type BrandPreset = z.infer<typeof brandPresetSchema>;
export type Preferences = z.infer<typeof preferencesSchema>;
