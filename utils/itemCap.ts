import { FREE_ACTIVE_ITEM_LIMIT } from '../constants/limits';
import type { Item } from '../types/item';

export function countActiveItems(items: Iterable<Pick<Item, 'status'>>): number {
  return [...items].filter((item) => item.status === 'active').length;
}

/** How many more items may be created, unarchived or restored as active. */
export function getRemainingActiveCapacity(activeCount: number, isPro: boolean): number {
  return isPro ? Infinity : Math.max(0, FREE_ACTIVE_ITEM_LIMIT - activeCount);
}
