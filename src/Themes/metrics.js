export const RADII = { control: 14, card: 16, sheet: 24, pill: 999 };
export const SCREEN_MARGIN = 16;
export const MIN_TARGET_SIZE = 48;
export const PRIMARY_ACTION_HEIGHT = 56;
