import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { BACKUP_FORMAT, BACKUP_VERSION, RESTORE_MODES, type Manifest } from '../../types/backup';
import type { Item } from '../../types/item';
import { createDefaultPreferences, getDefaultTemplate } from '../../utils/defaultPreferences';
import { countActiveItems } from '../../utils/itemCap';
import { mergePreferences } from '../../utils/mergePreferences';
import { planRestore, type PhoneState, type RestorePlan } from '../../utils/restorePlan';
import { buildItem, buildPhoto } from '../support/buildItem';

const DEFAULTS = createDefaultPreferences('cm');

const getTimestamp = (day: number) => new Date(Date.UTC(2027, 0, day)).toISOString();

function createManifest(items: Item[]): Manifest {
  const header = { format: BACKUP_FORMAT, version: BACKUP_VERSION } as const;
  return { ...header, createdAt: getTimestamp(31), items, ...DEFAULTS, missingFiles: [] };
}

function createPhone(items: Item[], isPro = false): PhoneState {
  return {
    items: new Map(items.map((item) => [item.id, item])),
    protectedItemIds: new Set(),
    repairableItemIds: new Set(),
    preferences: DEFAULTS,
    defaultSettings: DEFAULTS.settings,
    isPro,
  };
}

function createItemOnDay(id: string, day: number, overrides: Partial<Item> = {}): Item {
  return buildItem({
    id,
    createdAt: getTimestamp(day),
    updatedAt: getTimestamp(day),
    ...overrides,
  });
}

function applyPlan(phoneItems: Item[], plan: RestorePlan): Item[] {
  const items = [...phoneItems, ...plan.items.map(({ item }) => item)];
  return [...new Map(items.map((item) => [item.id, item])).values()].filter(
    (item) => !plan.removedItemIds.includes(item.id),
  );
}

const getActiveIds = (items: Item[]) =>
  items.filter((item) => item.status === 'active').map((item) => item.id);

const itemsArbitrary = fc.uniqueArray(
  fc
    .record({
      id: fc.constantFrom(...'abcdefgh'),
      day: fc.integer({ min: 1, max: 4 }),
      status: fc.constantFrom('active', 'archived'),
      photoIds: fc.subarray(['p', 'q', 'r']),
    })
    .map(({ id, day, status, photoIds }) => {
      const photos = photoIds.map((photoId) => buildPhoto({ id: `${id}-${photoId}` }));
      return createItemOnDay(id, day, { status, photos });
    }),
  { selector: (item) => item.id },
);

describe('merge', () => {
  test('the newer side wins, and the counts say so', () => {
    const phone = createPhone([createItemOnDay('older', 1), createItemOnDay('newer', 3)]);
    const manifest = createManifest(['older', 'newer', 'new'].map((id) => createItemOnDay(id, 2)));
    const plan = planRestore(manifest, phone, 'merge');
    expect(plan.items.map(({ item }) => item.id)).toEqual(['older', 'new']);
    expect(plan.counts).toMatchObject({ added: 1, updated: 1, kept: 1, copied: 0, removed: 0 });
  });

  test('never drops a photo that the phone has', () => {
    const property = fc.property(itemsArbitrary, itemsArbitrary, (phoneItems, backupItems) => {
      const plan = planRestore(createManifest(backupItems), createPhone(phoneItems), 'merge');
      const getPhotoIds = (items: Item[]) =>
        items.flatMap((item) => item.photos.map(({ id }) => id));
      expect(getPhotoIds(applyPlan(phoneItems, plan))).toEqual(
        expect.arrayContaining(getPhotoIds(phoneItems)),
      );
    });
    fc.assert(property);
  });

  test('a second merge changes nothing', () => {
    const property = fc.property(itemsArbitrary, itemsArbitrary, (phoneItems, backupItems) => {
      const manifest = createManifest(backupItems);
      const items = applyPlan(phoneItems, planRestore(manifest, createPhone(phoneItems), 'merge'));
      expect(planRestore(manifest, createPhone(items), 'merge').items).toEqual([]);
    });
    fc.assert(property);
  });

  test('the newer version of each template wins', () => {
    const createTemplate = (id: string, day: number) => ({
      ...getDefaultTemplate(),
      id,
      updatedAt: getTimestamp(day),
    });
    const phone = { ...DEFAULTS, templates: [createTemplate('a', 1), createTemplate('b', 3)] };
    const backup = { ...DEFAULTS, templates: ['a', 'b', 'c'].map((id) => createTemplate(id, 2)) };
    expect(mergePreferences(phone, backup, DEFAULTS.settings).templates).toEqual([
      createTemplate('a', 2),
      createTemplate('b', 3),
      createTemplate('c', 2),
    ]);
  });

  test('settings changed on the phone are kept', () => {
    const phone = createDefaultPreferences('in');
    expect(mergePreferences(phone, DEFAULTS, DEFAULTS.settings).settings).toEqual(phone.settings);
  });
});

test("replace leaves exactly the backup's items", () => {
  const property = fc.property(itemsArbitrary, itemsArbitrary, (phoneItems, backupItems) => {
    const plan = planRestore(createManifest(backupItems), createPhone(phoneItems, true), 'replace');
    expect(new Set(applyPlan(phoneItems, plan))).toEqual(new Set(backupItems));
  });
  fc.assert(property);
});

describe('the free cap', () => {
  test('items already active stay active, then the newest', () => {
    const phoneItems = [createItemOnDay('oldest', 1)];
    const backupItems = [...phoneItems, ...[2, 3, 4].map((day) => createItemOnDay(`d${day}`, day))];
    const plan = planRestore(createManifest(backupItems), createPhone(phoneItems), 'replace');
    expect(getActiveIds(applyPlan(phoneItems, plan))).toEqual(['oldest', 'd3', 'd4']);
    expect(plan.counts.archived).toBe(1);
  });

  test('a lapsed subscriber keeps more than three active items', () => {
    const phoneItems = [1, 2, 3, 4, 5].map((day) => createItemOnDay(`d${day}`, day));
    const manifest = createManifest([...phoneItems, createItemOnDay('extra', 6)]);
    const plan = planRestore(manifest, createPhone(phoneItems), 'replace');
    expect(getActiveIds(applyPlan(phoneItems, plan))).toEqual(getActiveIds(phoneItems));
  });

  test.each(RESTORE_MODES)('%s never raises the active count past three', (mode) => {
    const property = fc.property(itemsArbitrary, itemsArbitrary, (phoneItems, backupItems) => {
      const plan = planRestore(createManifest(backupItems), createPhone(phoneItems), mode);
      expect(countActiveItems(applyPlan(phoneItems, plan))).toBeLessThanOrEqual(
        Math.max(3, countActiveItems(phoneItems)),
      );
    });
    fc.assert(property);
  });
});
