import { chunk } from 'es-toolkit/array';

import { yieldToEventLoop } from '../utils/scheduling';
import type { Services } from './interfaces';
import { DERIVED_DIRECTORY, ITEMS_DIRECTORY, TEMPORARY_DIRECTORY } from './paths';

/** A phone sums a directory on the JavaScript thread, so a large rail is summed in batches. */
const ENTRIES_PER_BATCH = 10;

/** Returns the bytes used by items, their derived files and finished exports. */
export async function measureStorage({ fileStore }: Pick<Services, 'fileStore'>): Promise<number> {
  let byteCount = 0;
  for (const directory of [ITEMS_DIRECTORY, DERIVED_DIRECTORY, TEMPORARY_DIRECTORY] as const) {
    for (const entries of chunk(await fileStore.listDirectory(directory), ENTRIES_PER_BATCH)) {
      await yieldToEventLoop();
      for (const { name } of entries) {
        byteCount += await fileStore.getSize(`${directory}/${name}`);
      }
    }
  }
  return byteCount;
}
