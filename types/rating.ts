import { z } from 'zod';

import { timestampSchema } from './primitives';

export const ratingStateSchema = z.object({
  packsExported: z.int().nonnegative(),
  lastPromptAt: timestampSchema.optional(),
});

export type RatingState = z.infer<typeof ratingStateSchema>;
