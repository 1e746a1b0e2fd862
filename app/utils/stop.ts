/** Ends whatever the function that returned it began. */
export type Stop = () => void

export function stopAll(...stops: Stop[]): Stop {
  return () => stops.forEach((stop) => stop())
}
