export const PAGE_MARGIN = 20;
/** Keeps lines and cards readable on a tablet. */
export const MAX_CONTENT_WIDTH = 640;
export const MAX_SESSION_WIDTH = 840;
/** Below this window width, controls use their compact form. */
export const NARROW_WIDTH = 360;
export const MIN_TOUCH_SIZE = 44;

export const RADII = {
  card: 18,
  button: 16,
  input: 14,
  tile: 10,
  sheet: 28,
  pill: 999,
};

export const MOTION_DURATION_MS = 200;
