export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  /** The horizontal margin of screens and sheets. */
  page: 20,
} as const;

export const radius = { sm: 12, md: 16, lg: 20, xl: 28, pill: 999 } as const;

export const iconSize = { sm: 16, md: 20, lg: 24 } as const;

export const motion = {
  fastMs: 160,
  normalMs: 240,
  slowMs: 360,
  staggerMs: 55,
  pressedScale: 0.96,
  spring: { damping: 20, stiffness: 320, mass: 0.7 },
} as const;

export const MIN_TARGET_SIZE = 44;

export const HOME_HEADER_HEIGHT = MIN_TARGET_SIZE + spacing.sm * 2;
export const DISABLED_OPACITY = 0.45;
/** Kept visible above the keyboard, for two lines of a field's error. */
export const SPACE_BELOW_INPUT = 56;
