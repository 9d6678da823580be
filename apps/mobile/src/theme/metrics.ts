export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { tile: 14, field: 16, card: 20, hero: 28, pill: 999 } as const;

/** The smallest target, the widest column of content, and the window width from which tabs become a side bar. */
export const layout = { target: 44, column: 720, wide: 900 } as const;

/** Durations in milliseconds. */
export const motion = { quick: 120, normal: 200, slow: 320 } as const;
