import { PLAY_LISTING_URL } from '../../constants/storeUrls';
import type { RatingPrompter } from '../../services/rating/RatingPrompter';
import { recordDevEvent } from '../devLog';

export function createRecordingRatingPrompter(): RatingPrompter {
  return {
    storePageUrl: PLAY_LISTING_URL,
    requestReview: async () => recordDevEvent('ratingRequest'),
  };
}
