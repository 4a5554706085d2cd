import { describe, expect, it } from 'vitest';

import { searchItems } from '../../utils/searchItems';
import { buildItem } from '../support/buildItem';

const items = [
  buildItem({ title: 'Silk scarf', facts: { brand: 'Hermès', privateNotes: 'Bin A4' } }),
  buildItem({ title: 'Jeans', facts: { brand: 'Levi’s', size: 'W32 L30', material: 'Denim' } }),
  buildItem({ title: 'Платье (100%)', facts: { brand: 'Samsøe' } }),
];

describe('searchItems', () => {
  it.each([
    ['SCARF', ['Silk scarf']],
    ['hermes', ['Silk scarf']],
    ['Herme\u0300s', ['Silk scarf']],
    ['a4  silk', ['Silk scarf']],
    ["levi's", ['Jeans']],
    ['w32', ['Jeans']],
    ['samsoe', ['Платье (100%)']],
    ['платье (', ['Платье (100%)']],
    ['denim', []],
    ['undefined', []],
    [' ', ['Silk scarf', 'Jeans', 'Платье (100%)']],
  ])('matches %j to %j', (query, expectedTitles) => {
    expect(searchItems(items, query).map((item) => item.title)).toEqual(expectedTitles);
  });
});
