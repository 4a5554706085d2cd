import type { Item } from '../types/item';
import type { Stores } from './createStores';

/** Waits for the item's Clean Up, or for `signal` to abort, so that an export has its cutouts. */
export async function findItemAfterCleanUp(
  { itemStore, cleanUpStore }: Pick<Stores, 'itemStore' | 'cleanUpStore'>,
  itemId: string,
  signal: AbortSignal | undefined,
): Promise<Item | undefined> {
  await Promise.race([
    cleanUpStore.getState().waitUntilIdle(itemId),
    new Promise((resolve) => signal?.addEventListener('abort', resolve)),
  ]);
  return itemStore.getState().items.get(itemId);
}
