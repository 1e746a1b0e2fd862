/** Nodpost's mark, a speech bubble with a tick. `npm run icons` draws the app's icons from it. */
export const MARK = {
  size: 56,
  bubble: "M12 0h32a12 12 0 0 1 12 12v32a12 12 0 0 1-12 12H2a2 2 0 0 1-2-2V12A12 12 0 0 1 12 0z",
  tick: "M16 29l8 8 16-17",
  tickWidth: 3.5,
} as const
