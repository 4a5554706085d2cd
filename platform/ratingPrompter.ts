import * as StoreReview from 'expo-store-review';
import { Platform } from 'react-native';

import { APP_STORE_REVIEW_URL, PLAY_LISTING_URL } from '../constants/storeUrls';
import type { RatingPrompter } from '../services/rating/RatingPrompter';

export function createNativeRatingPrompter(): RatingPrompter {
  return {
    storePageUrl: Platform.OS === 'ios' ? APP_STORE_REVIEW_URL : PLAY_LISTING_URL,
    async requestReview() {
      // TestFlight builds have no review request.
      if (await StoreReview.isAvailableAsync()) {
        await StoreReview.requestReview();
      }
    },
  };
}
