export const FREE_ACTIVE_ITEM_LIMIT = 3;
export const MAX_SELECTED_PHOTOS = 12;
