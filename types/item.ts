import { z } from 'zod';

import { editSchema } from './edit';
import { factsSchema } from './facts';
import { idSchema, itemFileNameSchema, timestampSchema } from './primitives';

export const ITEM_STATUSES = ['active', 'archived'] as const;

export const photoFormatSchema = z.enum(['jpeg', 'heic', 'png']);

const photoSchema = z.object({
  id: idSchema,
  slotId: idSchema.optional(),
  originalUri: itemFileNameSchema,
  originalFormat: photoFormatSchema,
  /** Pixel size of the original once upright. */
  width: z.int().positive(),
  height: z.int().positive(),
  hasLocation: z.boolean(),
  createdAt: timestampSchema,
  edit: editSchema.optional(),
});

/** A slot's state and photos are derived from `Photo.slotId`: see utils/checklist.ts. */
const shotSlotSchema = z.object({
  id: idSchema,
  name: z.string(),
  /** Whether Clean Up cuts out this slot's photos. */
  isWholeGarment: z.boolean(),
  isSkipped: z.boolean(),
});

const listingTextSchema = z.discriminatedUnion('edited', [
  z.object({ edited: z.literal(false) }),
  z.object({
    edited: z.literal(true),
    body: z.string(),
    /** The generated text that `body` started from, for detecting later changes to the facts. */
    generatedBody: z.string(),
  }),
]);

export const itemSchema = z.object({
  id: idSchema,
  title: z.string(),
  templateId: idSchema,
  status: z.enum(ITEM_STATUSES),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  slots: z.array(shotSlotSchema),
  photos: z.array(photoSchema),
  /** In buyer order. The first is the cover. */
  selectedPhotoIds: z.array(idSchema),
  facts: factsSchema,
  listingText: listingTextSchema,
});

export type PhotoFormat = z.infer<typeof photoFormatSchema>;
export type Photo = z.infer<typeof photoSchema>;
export type ShotSlot = z.infer<typeof shotSlotSchema>;
export type SlotState = 'pending' | 'captured' | 'skipped';
export type Item = z.infer<typeof itemSchema>;
export type ItemStatus = Item['status'];
