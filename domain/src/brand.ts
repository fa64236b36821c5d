/** Colours that the screens and the PDF documents share. */
export const brandColors = {
  primary: "#C2330F",
  primaryTint: "#FDEDE7",
  text: "#17171A",
  textSecondary: "#5F6070",
  background: "#FFFFFF",
  surfaceMuted: "#F5F5F6",
  divider: "#E4E4E7",
} as const

export const mealColors = {
  coffee: "#E0A030",
  lunch: "#C2330F",
  dinner: "#35406B",
} as const

/** Drawn in a 48 × 48 viewBox with round caps and a stroke width of 3. */
export const LOGO_PATH =
  "M4 23h40M8 23l2 12a6 6 0 0 0 6 5h16a6 6 0 0 0 6-5l2-12M16 7c-3 3 3 6 0 9M24 7c-3 3 3 6 0 9M32 7c-3 3 3 6 0 9"
