import { orderBy, uniqBy } from 'es-toolkit/array';

import type { Item } from '../types/item';
import { foldText } from './text';

const MAX_SUGGESTION_COUNT = 4;

export const SUGGESTED_FACT_NAMES = ['brand', 'size', 'material'] as const;

export type SuggestedFactName = (typeof SUGGESTED_FACT_NAMES)[number];
export type RecentFacts = Record<SuggestedFactName, string[]>;

/** The distinct values that `items` use, most recently updated first. */
export function collectRecentFacts(items: readonly Item[]): RecentFacts {
  const sortedItems = orderBy(items, ['updatedAt'], ['desc']);
  const collectValues = (name: SuggestedFactName) =>
    uniqBy(sortedItems.map((item) => item.facts[name]?.trim() ?? '').filter(Boolean), foldText);
  return {
    brand: collectValues('brand'),
    size: collectValues('size'),
    material: collectValues('material'),
  };
}

/** The first few of `recentValues` that complete `typedText`. */
export function getSuggestions(recentValues: readonly string[], typedText: string): string[] {
  const prefix = foldText(typedText);
  return recentValues
    .filter((value) => value !== typedText && foldText(value).startsWith(prefix))
    .slice(0, MAX_SUGGESTION_COUNT);
}
