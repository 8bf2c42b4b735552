export const GUTTER = 16;
/** Titles and section labels are inset a little from the edge of the cards below them. */
export const LABEL_INSET = 4;
export const CARD_RADIUS = 16;
export const ROW_HEIGHT = 56;
export const TOUCH_TARGET = 44;
export const MAXIMUM_CONTENT_WIDTH = 640;
export const PRESSED_OPACITY = 0.6;
export const MOTION_DURATION_MS = 200;
