import { customAlphabet } from 'nanoid/non-secure';

// Hermes has no `crypto.getRandomValues`, and ids need uniqueness, not secrecy.
const createRandomSuffix = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 10);

/** Returns a path-safe id. Ids sort by creation time, so storage keys list in age order. */
export function createId(timestampMs: number = Date.now()): string {
  return `${timestampMs.toString(36).padStart(9, '0')}-${createRandomSuffix()}`;
}
