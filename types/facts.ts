import { z } from 'zod';

export const UNITS = ['cm', 'in'] as const;
export const CONDITIONS = ['new_with_tags', 'like_new', 'good', 'fair'] as const;
export const STANDARD_MEASUREMENTS = ['pitToPit', 'length', 'waist', 'inseam', 'sleeve'] as const;

export const unitSchema = z.enum(UNITS);

const measurementSchema = z.object({
  /** A member of `STANDARD_MEASUREMENTS`, or the seller's text when `isCustom` is true. */
  name: z.string(),
  isCustom: z.boolean(),
  /** The input as it was typed. It is kept when it does not parse, and is never exported. */
  text: z.string().optional(),
  /** Absent when `text` is blank or does not parse. */
  value: z.number().positive().optional(),
  /** The unit that `value` was entered in. Conversion happens on display, so it is lossless. */
  unit: unitSchema,
});

export const publicFactsSchema = z.object({
  brand: z.string().optional(),
  size: z.string().optional(),
  material: z.string().optional(),
  condition: z.enum(CONDITIONS).optional(),
  conditionNote: z.string().optional(),
  measurements: z.array(measurementSchema),
  /** The unit that measurements are displayed and exported in. */
  unit: unitSchema,
});

export const factsSchema = publicFactsSchema.extend({ privateNotes: z.string().optional() });

export type Unit = z.infer<typeof unitSchema>;
export type Condition = (typeof CONDITIONS)[number];
export type StandardMeasurement = (typeof STANDARD_MEASUREMENTS)[number];
export type Measurement = z.infer<typeof measurementSchema>;
export type Facts = z.infer<typeof factsSchema>;
/** `privateNotes?: never` makes passing a `Facts` value to export code a type error. */
export type PublicFacts = z.infer<typeof publicFactsSchema> & { privateNotes?: never };
