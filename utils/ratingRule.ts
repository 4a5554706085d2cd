import { differenceInDays } from 'date-fns/differenceInDays';

import type { RatingState } from '../types/rating';

const MIN_DAYS_BETWEEN_PROMPTS = 120;

export function isRatingPromptDue(
  { packsExported, lastPromptAt }: RatingState,
  now: Date,
): boolean {
  if (packsExported < 1) {
    return false;
  }
  return !lastPromptAt || differenceInDays(now, lastPromptAt) >= MIN_DAYS_BETWEEN_PROMPTS;
}
