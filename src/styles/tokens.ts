/** Measurements and type styles that are the same in the light and dark themes. */

export const SCREEN_MARGIN_PT = 20;
export const GRID_GAP_PT = 18;
export const TOUCH_TARGET_PT = 44;
export const TRANSITION_DURATION_MS = 180;
/** Upper bound of Dynamic Type scaling for interface text. */
export const MAX_FONT_SCALE = 1.6;
/** The bound for labels that must fit on one line of a fixed width. */
export const MAX_COMPACT_FONT_SCALE = 1.15;

export const RADIUS_PT = { field: 14, card: 20, sheet: 32, pill: 999 } as const;

export const INTERFACE_FONTS = {
  regular: "Geist-Regular",
  medium: "Geist-Medium",
  mono: "GeistMono-Regular",
} as const;

export const TYPE_STYLES = {
  display: {
    fontFamily: INTERFACE_FONTS.medium,
    fontSize: 30,
    lineHeight: 36,
    letterSpacing: -0.6,
  },
  title: { fontFamily: INTERFACE_FONTS.medium, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  headline: { fontFamily: INTERFACE_FONTS.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: INTERFACE_FONTS.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: INTERFACE_FONTS.medium, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: INTERFACE_FONTS.regular, fontSize: 14, lineHeight: 20 },
  code: { fontFamily: INTERFACE_FONTS.mono, fontSize: 13, lineHeight: 20 },
  metadata: {
    fontFamily: INTERFACE_FONTS.mono,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: "uppercase",
  },
} as const;
