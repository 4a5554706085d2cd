import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import type { Facts } from '../../types/facts';
import type { Item } from '../../types/item';
import {
  acknowledgeFactChanges,
  editListingText,
  getListingText,
  isListingTextOutdated,
} from '../../utils/listingText';
import { buildItem } from '../support/buildItem';

const patchFacts = (item: Item, patch: Partial<Facts>) => ({
  ...item,
  facts: { ...item.facts, ...patch },
});

describe('generated listing text', () => {
  it('is empty without facts', () => {
    expect(getListingText(buildItem({ title: 'Coat' }))).toBe('');
  });

  it('lists the filled facts, with measurements in their fixed order', () => {
    const item = buildItem({
      facts: {
        size: '00',
        material: '  ',
        condition: 'like_new',
        unit: 'in',
        measurements: [
          { name: 'Rise', isCustom: true, value: 25.4, unit: 'cm' },
          { name: 'length', isCustom: false, text: '28-32', unit: 'in' },
          { name: 'waist', isCustom: false, value: 21.375, unit: 'in' },
        ],
      },
    });
    expect(getListingText(item)).toBe(
      'Size: 00\nCondition: Like new\n\nMeasurements\nWaist: 21.375 in\nRise: 10 in',
    );
  });

  it('keeps markup and interpolation syntax as text', () => {
    const brand = 'H&M <b> {{size}} $t(common.ok)';
    expect(getListingText(buildItem({ facts: { brand } }))).toBe(`Brand: ${brand}`);
  });

  it('does not depend on the private notes', () => {
    fc.assert(
      fc.property(fc.string(), (privateNotes) => {
        expect(getListingText(buildItem({ facts: { size: 'M', privateNotes } }))).toBe('Size: M');
      }),
    );
  });
});

describe('edited listing text', () => {
  const editedItem = editListingText(buildItem({ facts: { size: 'M' } }), 'Lovely coat');
  const changedItem = patchFacts(editedItem, { size: 'L' });

  it('stays when the facts change', () => {
    expect(getListingText(changedItem)).toBe('Lovely coat');
  });

  it('is outdated after a public fact changes', () => {
    expect(isListingTextOutdated(changedItem)).toBe(true);
  });

  it('is not outdated after the private notes change', () => {
    expect(isListingTextOutdated(patchFacts(editedItem, { privateNotes: 'Bin 4' }))).toBe(false);
  });

  it('is current again once the change is acknowledged', () => {
    expect(acknowledgeFactChanges(changedItem).listingText).toEqual({
      edited: true,
      body: 'Lovely coat',
      generatedBody: 'Size: L',
    });
  });
});
