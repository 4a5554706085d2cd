import type { Facts } from '../../types/facts';
import type { Item, Photo } from '../../types/item';
import { createId } from '../../utils/createId';
import { getDefaultTemplate } from '../../utils/defaultPreferences';
import { createItem } from '../../utils/item';

type ItemOverrides = Partial<Omit<Item, 'facts'>> & { facts?: Partial<Facts> };

/** An item record from the default template. It has no files. */
export function buildItem({ facts, ...overrides }: ItemOverrides = {}): Item {
  const item = createItem(getDefaultTemplate(), 'cm');
  return { ...item, ...overrides, facts: { ...item.facts, ...facts } };
}

/** A photo record. It has no files. */
export function buildPhoto(overrides: Partial<Photo> = {}): Photo {
  const id = overrides.id ?? createId();
  return {
    id,
    originalUri: `${id}.jpg`,
    originalFormat: 'jpeg',
    width: 600,
    height: 800,
    hasLocation: false,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}
