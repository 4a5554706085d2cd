import { z } from 'zod';

/** Ids become directory and file names, so they are limited to path-safe characters. */
export const idSchema = z.string().regex(/^[a-z0-9-]{1,64}$/);

/** A path relative to the item's directory: one segment, with no leading dot. */
export const itemFileNameSchema = z.string().regex(/^[a-z0-9][a-z0-9.-]{0,127}$/);

export const timestampSchema = z.iso.datetime();

export const hexColorSchema = z.string().regex(/^#[0-9A-Fa-f]{6}$/);
