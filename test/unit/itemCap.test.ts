import fc from 'fast-check';
import { expect, test } from 'vitest';

import { countActiveItems, getRemainingActiveCapacity } from '../../utils/itemCap';

test('archived items do not count', () => {
  expect(countActiveItems([{ status: 'active' }, { status: 'archived' }])).toBe(1);
});

test.each([
  [0, 3],
  [2, 1],
  [3, 0],
  [5, 0],
])('a free seller with %i active items has capacity for %i', (activeCount, expectedCapacity) => {
  expect(getRemainingActiveCapacity(activeCount, false)).toBe(expectedCapacity);
});

test('a subscriber has no cap', () => {
  fc.assert(
    fc.property(fc.nat(), (activeCount) => {
      expect(getRemainingActiveCapacity(activeCount, true)).toBe(Infinity);
    }),
  );
});
