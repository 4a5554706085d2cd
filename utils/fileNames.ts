import sanitizeFileName from 'sanitize-filename';

import type { ExportSettings } from '../types/preferences';

/** In code points. At 4 bytes each, a name with its prefix and suffix stays under 255 bytes. */
const MAX_SLUG_LENGTH = 48;
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;
const IMAGE_EXTENSIONS = { jpeg: 'jpg', png: 'png' } as const;

type ExportFormat = ExportSettings['format'];

/** Keeps the letters and digits of any script, which need no escaping on any file system. */
function createSlug(text: string): string {
  const words = text.toLowerCase().replace(/['’]/g, '').normalize('NFC').match(WORD_PATTERN) ?? [];
  return [...words.join('-')].slice(0, MAX_SLUG_LENGTH).join('').replace(/-$/, '');
}

export function getPhotoFileName(index: number, slotName: string, format: ExportFormat): string {
  const prefix = String(index + 1).padStart(2, '0');
  return `${prefix}_${createSlug(slotName) || 'photo'}.${IMAGE_EXTENSIONS[format]}`;
}

/** Unnumbered, because some marketplaces ban text on listing photos. */
export function getPromoCardFileName(format: ExportFormat): string {
  return `promo.${IMAGE_EXTENSIONS[format]}`;
}

export function getPackFileName(title: string): string {
  // `sanitizeFileName` returns an empty string for a Windows device name such as "con".
  return `${sanitizeFileName(createSlug(title)) || 'listing'}.zip`;
}

/** Appends `-2`, `-3`… to the stem until it differs, ignoring case, from every existing name. */
export function getUniqueFileName(fileName: string, existingNames: readonly string[]): string {
  const existingKeys = new Set(existingNames.map(getComparisonKey));
  let uniqueName = fileName;
  for (let suffix = 2; existingKeys.has(getComparisonKey(uniqueName)); suffix += 1) {
    uniqueName = fileName.replace(/(\.[^.]*)?$/, `-${suffix}$1`);
  }
  return uniqueName;
}

function getComparisonKey(fileName: string): string {
  return fileName.normalize('NFC').toUpperCase();
}
