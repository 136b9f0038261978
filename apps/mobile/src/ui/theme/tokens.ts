export const GUTTER = 16;
export const TOUCH_TARGET = 44;
/** Forms and sheets stop widening here on a tablet. */
export const CONTENT_WIDTH = 640;

/** The most that large text grows where its box can't: bars, tiles and tool labels. */
export const TIGHT_TEXT_SCALE = 1.3;

export const radii = { cover: 6, field: 8, button: 10, card: 12, panel: 20, round: 999 } as const;

export const shadows = {
  bar: '0 1px 4px rgba(0, 0, 0, 0.06)',
  cover: '0 2px 6px rgba(0, 0, 0, 0.08)',
  raised: '0 3px 6px rgba(0, 0, 0, 0.25)',
  toast: '0 6px 14px rgba(0, 0, 0, 0.18)',
} as const;
