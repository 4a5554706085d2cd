import { subDays } from 'date-fns/subDays';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { createRatingStore } from '../../stores/ratingStore';
import { isRatingPromptDue } from '../../utils/ratingRule';
import { yieldToEventLoop } from '../../utils/scheduling';
import { createMemoryKeyValueStore } from '../support/memoryStorage';

const NOW = new Date('2026-06-15T12:00:00Z');

test('no request is due before a pack is exported', () => {
  expect(isRatingPromptDue({ packsExported: 0 }, NOW)).toBe(false);
});

test('a request is due exactly when 120 days have passed since the last one', () => {
  fc.assert(
    fc.property(fc.integer({ min: -30, max: 400 }), (elapsedDays) => {
      const lastPromptAt = subDays(NOW, elapsedDays).toISOString();
      expect(isRatingPromptDue({ packsExported: 1, lastPromptAt }, NOW)).toBe(elapsedDays >= 120);
    }),
    { examples: [[119], [120]] },
  );
});

test('a request that fails is ignored and is not repeated after the next pack', async () => {
  const requestReview = vi.fn().mockRejectedValue(new Error('no foreground scene'));
  const { getState } = createRatingStore({
    keyValueStore: createMemoryKeyValueStore(),
    ratingPrompter: { storePageUrl: undefined, requestReview },
  });
  getState().requestRating();
  await vi.waitFor(() => expect(requestReview).toHaveBeenCalled());

  getState().recordPackExported();
  await yieldToEventLoop();
  expect(getState().isPromptDue).toBe(false);
});
