export const SPACE = { gutter: 16, card: 14, between: 12, underTitle: 20 } as const;
export const RADIUS = { segment: 8, input: 10, card: 12, option: 16, dialog: 18, sheet: 24, pill: 32 } as const;
export const LABEL_RADIUS = 4;
export const TOUCH_TARGET = 44;

/** Lists and forms stop growing here, and Analysis puts its list beside the plan. */
export const WIDE_SCREEN = 700;

export const FLOATING_SHADOW = '0 8px 24px rgba(0, 0, 0, 0.16)';
export const MOTION = { entranceMs: 460, entranceRise: 18, sheetRise: 160, pressedScale: 0.97 } as const;
