const palette = {
  black: "#000000",
  zinc950: "#09090b",
  zinc900: "#18181b",
  zinc800: "#27272a",
  zinc700: "#3f3f46",
  zinc500: "#71717a",
  zinc400: "#a1a1aa",
  zinc300: "#d4d4d8",
  zinc100: "#f4f4f5",
  zinc50: "#fafafa",
  red400: "#f87171",
} as const

export const colors = {
  ground: palette.black,
  card: palette.zinc950,
  field: palette.zinc900,
  line: palette.zinc800,
  raised: palette.zinc700,
  /** The edge of a control that has no fill: 3:1 against the ground. */
  outline: palette.zinc500,
  bar: palette.zinc300,
  text: palette.zinc100,
  secondaryText: palette.zinc400,
  action: palette.zinc50,
  onAction: palette.black,
  danger: palette.red400,
  scrim: "rgba(0, 0, 0, 0.72)",
} as const

/** The colours of text and icons. */
export const tones = {
  plain: colors.text,
  secondary: colors.secondaryText,
  inverted: colors.onAction,
  danger: colors.danger,
} as const
export type Tone = keyof typeof tones
