export const CARD_MARGIN = 16;
export const TEXT_MARGIN = 20;
export const CARD_RADIUS = 12;
export const TOUCH_TARGET = 44;
export const DISABLED_OPACITY = 0.4;
