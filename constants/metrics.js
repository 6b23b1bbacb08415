export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 32 };

export const RADIUS = { sm: 12, md: 16, lg: 20, xl: 28, capsule: 999 };

export const TOUCH_PX = 48;
export const DOCK_HEIGHT_PX = 62;
export const SOS_CIRCLE_PX = 74;
export const SMALL_SOS_PX = 52;
export const DIALOG_WIDTH_PX = 420;
export const READING_WIDTH_PX = 720;
export const GRID_WIDTH_PX = 1080;
export const SLIDE_MS = 300;

/** How far text may grow in a part that never scrolls, so that it leaves room for the part that does. */
export const FIXED_TEXT_SCALE = 1.4;
