import fc from 'fast-check';

import { type Adjustments, MAX_PADDING, MAX_ROTATION_DEG, type Stroke } from '../../types/edit';

/** Spreads evenly over the range, where `fc.double` would crowd around zero. */
export function createRangeArbitrary(minimum: number, maximum: number): fc.Arbitrary<number> {
  return fc
    .integer({ min: 0, max: 1000 })
    .map((step) => minimum + ((maximum - minimum) * step) / 1000);
}

const unitArbitrary = createRangeArbitrary(0, 1);

export const strokeArbitrary: fc.Arbitrary<Stroke> = fc.record({
  mode: fc.constantFrom('keep', 'remove'),
  size: createRangeArbitrary(0.005, 0.1),
  points: fc.array(fc.tuple(unitArbitrary, unitArbitrary), { minLength: 1, maxLength: 4 }),
});

export const adjustmentsArbitrary: fc.Arbitrary<Adjustments> = fc.record({
  background: fc.constantFrom({ type: 'original' }, { type: 'color', hex: '#EEEEEE' }),
  crop: fc.option(
    fc.record({
      x: createRangeArbitrary(0, 0.5),
      y: createRangeArbitrary(0, 0.5),
      w: createRangeArbitrary(0.1, 0.5),
      h: createRangeArbitrary(0.1, 0.5),
      ratio: fc.constant(null),
    }),
  ),
  quarterTurns: fc.integer({ min: 0, max: 3 }),
  rotationDeg: createRangeArbitrary(-MAX_ROTATION_DEG, MAX_ROTATION_DEG),
  padding: createRangeArbitrary(0, MAX_PADDING),
  exposure: createRangeArbitrary(-1, 1),
  contrast: createRangeArbitrary(-1, 1),
  warmth: createRangeArbitrary(-1, 1),
});
