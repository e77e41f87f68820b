export const spacing = { screenMargin: 20, cardPadding: 16, gap: 12 };

export const radii = { card: 20, button: 16, input: 14, sheet: 28, pill: 999 };

export const CONTROL_HEIGHT = 52;
export const MIN_TOUCH_TARGET = 48;
export const MOTION_DURATION_MS = 200;

/** Breakpoints for the window size divided by the font scale. */
export const NARROW_TEXT_WIDTH = 340;
export const WIDE_TEXT_WIDTH = 380;
export const SHORT_TEXT_HEIGHT = 700;
