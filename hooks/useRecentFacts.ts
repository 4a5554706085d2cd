import { useState } from 'react';

import { useStores } from '../contexts/AppContext';
import { collectRecentFacts, type RecentFacts } from '../utils/recentFacts';

/** The values on the seller's other items, read once on mount so that a keystroke scans nothing. */
export function useRecentFacts(excludedItemId: string): RecentFacts {
  const { itemStore } = useStores();
  const [recentFacts] = useState(() => {
    const items = [...itemStore.getState().items.values()];
    return collectRecentFacts(items.filter((item) => item.id !== excludedItemId));
  });
  return recentFacts;
}
