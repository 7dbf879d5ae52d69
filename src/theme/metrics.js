export const CARD_MARGIN = 16;
export const TEXT_MARGIN = 20;
export const CARD_RADIUS = 12;
export const TOUCH_TARGET = 44;
/** The area below the status bar that holds a header, and that a toast covers. */
export const HEADER_HEIGHT = 52;
export const DISABLED_OPACITY = 0.4;
