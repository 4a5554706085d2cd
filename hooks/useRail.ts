import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState, useSyncExternalStore } from 'react';

import { useStores } from '../contexts/AppContext';
import type { ItemState } from '../stores/itemStore';
import type { Item, ItemStatus } from '../types/item';
import { sortNewestFirst } from '../utils/item';
import { countActiveItems } from '../utils/itemCap';
import { searchItems } from '../utils/searchItems';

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

const subscribeToNothing = () => () => undefined;

export function useRail(): Rail {
  const { itemStore } = useStores();
  const [tab, setTab] = useState<ItemStatus>('active');
  const [query, setQuery] = useState('');

  // The Rail stays mounted under other screens. Unsubscribing there keeps a keystroke in Facts
  // from sorting every item again.
  const subscribe = useIsFocused() ? itemStore.subscribe : subscribeToNothing;
  const { items, loadStatus, load } = useSyncExternalStore(subscribe, itemStore.getState);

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
    reloadItems: load,
  };
}
