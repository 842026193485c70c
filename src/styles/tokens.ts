export const spacing = {
  none: 0,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  /** Horizontal margin of every screen and sheet. */
  screen: 20,
} as const;

export type Spacing = keyof typeof spacing;

export const radii = { input: 14, card: 16, sheet: 24, full: 999 } as const;

export const sizes = { touchTarget: 44, button: 54, stepper: 60, header: 60 } as const;
