export const MIN_BATCH_ITEMS = 2;
export const MAX_BATCH_ITEMS = 100;
