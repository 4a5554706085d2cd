import { useMemo, useState } from 'react';

import type { ItemState } from '../stores/itemStore';
import type { Item, ItemStatus } from '../types/item';
import { sortNewestFirst } from '../utils/item';
import { countActiveItems } from '../utils/itemCap';
import { searchItems } from '../utils/searchItems';
import { useFocusedItemState } from './useFocusedItemState';

export interface Rail {
  loadStatus: ItemState['loadStatus'];
  tab: ItemStatus;
  query: string;
  /** The items of `tab` that match `query`, newest first. */
  visibleItems: Item[];
  otherTabMatchCount: number;
  activeCount: number;
  totalCount: number;
  setTab(tab: ItemStatus): void;
  setQuery(query: string): void;
  reloadItems(): Promise<void>;
}

export function useRail(): Rail {
  const { items, loadStatus, reloadItems } = useFocusedItemState();
  const [tab, setTab] = useState<ItemStatus>('active');
  const [query, setQuery] = useState('');

  const sortedItems = useMemo(() => sortNewestFirst(items.values()), [items]);
  const matchingItems = useMemo(() => searchItems(sortedItems, query), [query, sortedItems]);
  const visibleItems = useMemo(
    () => matchingItems.filter((item) => item.status === tab),
    [matchingItems, tab],
  );

  return {
    loadStatus,
    tab,
    query,
    visibleItems,
    otherTabMatchCount: matchingItems.length - visibleItems.length,
    activeCount: countActiveItems(sortedItems),
    totalCount: items.size,
    setTab,
    setQuery,
    reloadItems,
  };
}
