import publisher from './publisher.json';

export const APP_STORE_SUBSCRIPTIONS_URL = 'https://apps.apple.com/account/subscriptions';
export const PLAY_SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';

/** Undefined until App Store Connect has assigned the app its `appStoreId`. */
export const APP_STORE_REVIEW_URL = publisher.appStoreId
  ? `https://apps.apple.com/app/id${publisher.appStoreId}?action=write-review`
  : undefined;
export const PLAY_LISTING_URL = `https://play.google.com/store/apps/details?id=${publisher.androidPackageName}`;
