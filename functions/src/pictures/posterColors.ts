import { sum } from "@domain/utils/sum"

/** For a project whose website named no colour. */
const DEFAULT_GROUND = "#27272a"
const [WHITE, BLACK] = ["#ffffff", "#000000"]
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722]

export interface PosterColors {
  ground: string
  ink: string
}

function channelsOf(color: string): number[] {
  return [1, 3, 5].map((at) => parseInt(color.slice(at, at + 2), 16))
}

function luminanceOf(color: string): number {
  const linear = channelsOf(color)
    .map((channel) => channel / 255)
    .map((share) => (share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4))
  return sum([...LUMINANCE_WEIGHTS.entries()], ([at, weight]) => weight * (linear[at] ?? 0))
}

/** WCAG's contrast ratio. */
export function contrastOf(one: string, other: string): number {
  const ratio = (luminanceOf(one) + 0.05) / (luminanceOf(other) + 0.05)
  return Math.max(ratio, 1 / ratio)
}

export function mixColors(color: string, other: string, shareOfOther: number): string {
  const others = channelsOf(other)
  const mixed = channelsOf(color).map((channel, at) =>
    Math.round(channel + ((others[at] ?? 0) - channel) * shareOfOther),
  )
  return `#${Buffer.from(mixed).toString("hex")}`
}

/** White, or a dark shade of the ground. Black has a contrast of 4.5 wherever neither has. */
export function posterColors(ground = DEFAULT_GROUND): PosterColors {
  const inks = [WHITE, mixColors(ground, BLACK, 0.86)]
  return { ground, ink: inks.find((ink) => contrastOf(ink, ground) >= 4.5) ?? BLACK }
}
