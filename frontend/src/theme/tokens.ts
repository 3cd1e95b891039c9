export const spacing = { xs: 4, sm: 8, gap: 12, gutter: 16, lg: 24, xl: 32 } as const;

export const radii = { badge: 8, control: 12, card: 16, sheet: 24, header: 32 } as const;

export const MIN_TOUCH_TARGET = 48;

export const shadows = {
  card: '0 1px 2px rgba(20, 33, 43, 0.08)',
  raised: '0 6px 16px rgba(20, 33, 43, 0.10)',
  floating: '0 4px 10px rgba(0, 0, 0, 0.25)',
} as const;
