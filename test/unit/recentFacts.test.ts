import { describe, expect, it } from 'vitest';

import { collectRecentFacts, getSuggestions } from '../../utils/recentFacts';
import { buildItem } from '../support/buildItem';

describe('recent facts', () => {
  it('lists distinct values, most recently updated first', () => {
    const items = ['zara', 'Mango', 'Zara ', ''].map((brand, index) =>
      buildItem({ updatedAt: new Date(index).toISOString(), facts: { brand } }),
    );
    expect(collectRecentFacts(items).brand).toEqual(['Zara', 'Mango']);
  });

  it('suggests the values that complete the typed text', () => {
    expect(getSuggestions(['Zara', 'Mango', 'Marni', 'Ma'], 'Ma')).toEqual(['Mango', 'Marni']);
  });
});
