import fc from 'fast-check';
import { expect, test } from 'vitest';

import { planDownscaleSteps } from '../../imaging/downscaleSteps';

test('a 12 MP photo ends with an exact halving', () => {
  expect(planDownscaleSteps({ width: 3024, height: 4032 }, 2048)).toEqual([
    { width: 3072, height: 4096 },
    { width: 1536, height: 2048 },
  ]);
});

test('a photo that already fits is not resized', () => {
  expect(planDownscaleSteps({ width: 2048, height: 100 }, 2048)).toEqual([]);
});

test('every edge of every step is from 1 to 4096 pixels', () => {
  const edge = fc.integer({ min: 1, max: 65_535 });
  fc.assert(
    fc.property(edge, edge, fc.constantFrom(512, 2048, 4096), (width, height, maxLongEdge) => {
      const steps = planDownscaleSteps({ width, height }, maxLongEdge);
      const edges = steps.flatMap((step) => [step.width, step.height]);
      expect(edges.filter((length) => length < 1 || length > 4096)).toEqual([]);
    }),
  );
});
