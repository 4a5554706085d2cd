import type { Item } from '../types/item';

/** The names of the originals, masks and stroke files that `item` references. */
export function getItemFileNames(item: Item): string[] {
  const fileNames = item.photos.flatMap(({ originalUri, edit }) => [
    originalUri,
    edit?.maskUri,
    edit?.strokesUri,
  ]);
  return [...new Set(fileNames)].filter((fileName) => fileName !== undefined);
}
