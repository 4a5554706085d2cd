import type { Item } from '../types/item';
import { foldText } from './text';

// Items are immutable, so the folded text of one object never changes.
const searchTextCache = new WeakMap<Item, string>();

function getSearchText(item: Item): string {
  const { brand, size, privateNotes } = item.facts;
  const searchText =
    searchTextCache.get(item) ?? foldText([item.title, brand, size, privateNotes].join(' '));
  searchTextCache.set(item, searchText);
  return searchText;
}

/** Returns the items whose title, brand, size or private notes contain every term of `query`. */
export function searchItems(items: readonly Item[], query: string): Item[] {
  const terms = foldText(query).split(/\s+/).filter(Boolean);
  return items.filter((item) => terms.every((term) => getSearchText(item).includes(term)));
}
