export const spacing = { xs: 6, sm: 10, md: 16, lg: 24, xl: 32 } as const;

export const radius = { tile: 12, button: 14, card: 16, sheet: 24, full: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

/** On tablets, text columns are centred at this width. */
export const MAX_CONTENT_WIDTH = 680;

export const shadows = {
  card: '0 1px 3px rgba(15, 23, 42, 0.05)',
  floating: '0 4px 12px rgba(15, 23, 42, 0.22)',
} as const;
