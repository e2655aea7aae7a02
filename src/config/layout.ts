export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const RADII = {
  input: 12,
  button: 14,
  card: 16,
  hero: 20,
  option: 24,
  sheet: 26,
  pill: 999,
} as const;

export const SCREEN_PADDING = SPACING.lg;
export const CARD_GAP = SPACING.md;
export const MIN_TOUCH_SIZE = 44;

/** Content is centred at this width on a tablet. */
export const MAX_CONTENT_WIDTH = 640;

export const MOTION_DURATION_MS = { short: 150, medium: 250, long: 300 } as const;
