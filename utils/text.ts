import { deburr } from 'es-toolkit/string';

/** Folds case, accents and apostrophes for comparison. Upper case also unifies σ and ς. */
export function foldText(text: string): string {
  return deburr(text)
    .replace(/['‘’`]/g, '')
    .trim()
    .toUpperCase();
}

/** Counts code points, so that an emoji outside the Basic Multilingual Plane counts once. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}
