/** In milliseconds. */
export const timing = {
  slide: 200,
  toast: 5000,
  /** Longer than the gap between the taps of a double tap. */
  settle: 500,
} as const
