export const radii = { button: 4, card: 10, round: 999 } as const

export const sizes = {
  touch: 44,
  bar: 56,
  icon: 22,
  smallIcon: 16,
  column: 640,
  picture: 120,
} as const
