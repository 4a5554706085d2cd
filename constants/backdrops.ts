/** Backdrop colours are photo content, so they do not follow the theme. */
export const WHITE_BACKDROP_HEX = '#FFFFFF';
export const LIGHT_GREY_BACKDROP_HEX = '#EEEEEE';
