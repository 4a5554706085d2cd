import { z } from 'zod';

import { AppError } from '../../types/errors';

const RECORD_VERSION = 1;
/** At most 1.5 MB of UTF-8. Android cannot read back a value over about 2 MB. */
const MAX_RECORD_LENGTH = 500_000;

const envelopeSchema = z.object({ version: z.int().positive(), data: z.unknown().optional() });

export type DecodedRecord<Value> =
  | { status: 'readable'; value: Value; text: string }
  | { status: 'unreadable'; text: string }
  | { status: 'newer' }
  | { status: 'absent' };

/** Returns undefined when `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Validates `value`, so that nothing is stored that could not be read back. */
export function encodeRecord<Value>(schema: z.ZodType<Value>, value: Value): string {
  const text = JSON.stringify({ version: RECORD_VERSION, data: schema.parse(value) });
  if (text.length > MAX_RECORD_LENGTH) {
    throw new AppError('recordTooLarge');
  }
  return text;
}

export function decodeRecord<Value>(
  schema: z.ZodType<Value>,
  text: string | null,
): DecodedRecord<Value> {
  if (text === null) {
    return { status: 'absent' };
  }
  const envelope = envelopeSchema.safeParse(parseJson(text));
  if (!envelope.success) {
    return { status: 'unreadable', text };
  }
  if (envelope.data.version > RECORD_VERSION) {
    return { status: 'newer' };
  }
  const result = schema.safeParse(envelope.data.data);
  return result.success
    ? { status: 'readable', value: result.data, text }
    : { status: 'unreadable', text };
}
