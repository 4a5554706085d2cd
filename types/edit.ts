import { z } from 'zod';

import { hexColorSchema, idSchema, itemFileNameSchema } from './primitives';

export const MAX_PADDING = 0.25;
export const MAX_ROTATION_DEG = 45;

export const paddingSchema = z.number().min(0).max(MAX_PADDING);

const toneValueSchema = z.number().min(-1).max(1);

const strokeSchema = z.object({
  mode: z.enum(['keep', 'remove']),
  /** Brush diameter as a fraction of the upright photo's long edge. */
  size: z.number().positive(),
  /** Normalised coordinates in the upright photo. A stroke can extend beyond 0 to 1. */
  points: z.array(z.tuple([z.number(), z.number()])),
});

/** The JSON content of the file that `strokesUri` names, in drawing order. */
export const strokesSchema = z.array(strokeSchema);

const backgroundSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('original') }),
  z.object({ type: z.literal('color'), hex: hexColorSchema }),
]);

/**
 * A rectangle in the upright photo's normalised coordinates, before `quarterTurns`. `rotationDeg`
 * rotates the photo under it about the rectangle's centre.
 */
const cropSchema = z.object({
  x: z.number(),
  y: z.number(),
  w: z.number().positive(),
  h: z.number().positive(),
  /** Locked width-to-height ratio of the result, or null for a free crop. */
  ratio: z.number().positive().nullable(),
});

export const adjustmentsSchema = z.object({
  background: backgroundSchema,
  /** Null shows the whole photo, or fits a cutout to the frame. */
  crop: cropSchema.nullable(),
  /** Clockwise, like `rotationDeg`. */
  quarterTurns: z.int().min(0).max(3),
  rotationDeg: z.number().min(-MAX_ROTATION_DEG).max(MAX_ROTATION_DEG),
  /** The margin on each side, as a fraction of the frame's short edge. */
  padding: paddingSchema,
  exposure: toneValueSchema,
  contrast: toneValueSchema,
  warmth: toneValueSchema,
});

export const editSchema = adjustmentsSchema.extend({
  /** Changes on every save, and keys the derived files. */
  revision: idSchema,
  /** The segmenter's PNG, without the strokes. Its alpha channel is the mask. */
  maskUri: itemFileNameSchema.optional(),
  /** Strokes are stored in a file because Android cannot read a record over about 2 MB. */
  strokesUri: itemFileNameSchema.optional(),
});

export type Stroke = z.infer<typeof strokeSchema>;
export type BrushMode = Stroke['mode'];
export type Crop = z.infer<typeof cropSchema>;
export type Adjustments = z.infer<typeof adjustmentsSchema>;
export type Tone = Pick<Adjustments, 'exposure' | 'contrast' | 'warmth'>;
export type Edit = z.infer<typeof editSchema>;

/** An `Edit` in memory, with the content of its files. */
export interface Recipe {
  adjustments: Adjustments;
  strokes: Stroke[];
  maskPng?: Uint8Array;
}
