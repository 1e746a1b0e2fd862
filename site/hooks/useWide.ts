import { useWindowDimensions } from "react-native"

/** The width of the site on a desktop: a column, and something beside it. */
export const WIDE = 920

export function useWide(): boolean {
  return useWindowDimensions().width >= WIDE
}
