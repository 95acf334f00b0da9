export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { badge: 6, card: 12, sheet: 24, full: 999 } as const;

export const MIN_TOUCH_TARGET = 44;

/** The height of buttons and single-line fields. */
export const CONTROL_HEIGHT = 50;

export const PRESSED_OPACITY = 0.6;
