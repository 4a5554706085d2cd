import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { MAX_BATCH_ITEMS } from '../constants/batch';
import { useStores } from '../contexts/AppContext';
import type { ItemStatus } from '../types/item';
import { sortNewestFirst } from '../utils/item';
import { useFeedback } from './useFeedback';

export function useBatchSelection() {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const itemsById = useStore(useStores().itemStore, (state) => state.items);
  const [visibleStatus, setVisibleStatus] = useState<ItemStatus>('active');
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());

  const items = useMemo(() => sortNewestFirst(itemsById.values()), [itemsById]);
  const visibleItems = useMemo(
    () => items.filter((item) => item.status === visibleStatus),
    [items, visibleStatus],
  );

  function selectIds(itemIds: string[]) {
    const requestedIds = [...new Set([...selectedIds, ...itemIds])];
    if (requestedIds.length > MAX_BATCH_ITEMS) {
      showToast(t('batch.limit', { max: MAX_BATCH_ITEMS }), 'error');
    }
    setSelectedIds(new Set(requestedIds.slice(0, MAX_BATCH_ITEMS)));
  }

  function toggleItem(itemId: string) {
    if (selectedIds.has(itemId)) {
      setSelectedIds(new Set([...selectedIds].filter((id) => id !== itemId)));
    } else {
      selectIds([itemId]);
    }
  }

  return {
    itemCount: items.length,
    hasArchivedItems: items.some((item) => item.status === 'archived'),
    visibleStatus,
    setVisibleStatus,
    visibleItems,
    selectedIds,
    selectedItems: items.filter((item) => selectedIds.has(item.id)),
    canSelectMore:
      selectedIds.size < MAX_BATCH_ITEMS && visibleItems.some((item) => !selectedIds.has(item.id)),
    toggleItem,
    selectAll: () => selectIds(visibleItems.map((item) => item.id)),
    clearSelection: () => setSelectedIds(new Set()),
  };
}

export type BatchSelection = ReturnType<typeof useBatchSelection>;
