import { brandColors } from "@matula/domain/brand"

export const colors = {
  ...brandColors,
  onPrimary: "#FFFFFF",
  controlBorder: "#8A8B99",
  chipBorder: "#C9CAD1",
  surfaceDisabled: "#ECECEF",
  /** A figure that is zero. */
  textMuted: "#6E6F85",
  warning: "#8A5200",
  info: "#1D4ED8",
  success: "#166534",
  neutral: "#3F3F4A",
  error: "#A3122E",
  backdrop: "rgba(23, 23, 26, 0.5)",
} as const
export type ColorName = keyof typeof colors

/** The background for each tone. Its text colour is `colors[tone]`. */
export const toneBackgrounds = {
  primary: brandColors.primaryTint,
  warning: "#FFF3D6",
  info: "#E5EDFF",
  success: "#DFF5E5",
  neutral: "#ECECEF",
  error: "#FDE8EC",
} as const
export type Tone = keyof typeof toneBackgrounds

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  gutter: 16,
} as const

export const radii = { control: 10, card: 12, sheet: 20, pill: 999 } as const

export const sizes = {
  touchTarget: 48,
  buttonHeight: 52,
  rowHeight: 56,
  maxContentWidth: 720,
  maxSheetWidth: 520,
  wideLayoutWidth: 900,
} as const

export const shadows = {
  footer: "0 -6px 8px -4px rgba(23, 23, 26, 0.08)",
  floating: "0 4px 16px rgba(23, 23, 26, 0.2)",
} as const

/** Caps the system font scale where the layout cannot grow further. */
export const MAX_FONT_SCALE = 1.5
