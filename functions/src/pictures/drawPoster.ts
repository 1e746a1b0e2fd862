import sharp, { type OverlayOptions } from "sharp"
import type { PosterLayout } from "@domain/picture"
import { encodeCopies, type PictureCopies } from "./cleanPicture"
import { mixColors, posterColors, type PosterColors } from "./posterColors"
import { setType } from "./setType"

const WIDTH = 1080
const HEIGHT = 1350
const MARGIN = 96
const COLUMN = WIDTH - 2 * MARGIN

const HEADLINE = {
  weight: "bold",
  tracking: -0.025,
  leading: 1.1,
  width: COLUMN,
  align: "left",
} as const
const SIGNATURE = {
  weight: "medium",
  tracking: 0,
  leading: 1.25,
  width: COLUMN,
  align: "left",
  size: 52,
  height: 120,
} as const

interface Poster {
  words: string
  /** The business's. */
  name: string
  color?: string
  layout: PosterLayout
}

type Layout = (
  poster: Pick<Poster, "words" | "name">,
  colors: PosterColors,
) => Promise<OverlayOptions[]>

function box(
  background: string,
  left: number,
  top: number,
  width: number,
  height: number,
): OverlayOptions {
  return { input: { create: { width, height, channels: 3, background } }, left, top }
}

function inset(background: string, by: number): OverlayOptions {
  return box(background, by, by, WIDTH - 2 * by, HEIGHT - 2 * by)
}

/** Large words from the top left, and the name at the foot. */
const plain: Layout = async ({ words, name }, { ink }) => {
  const headline = await setType(words, { ...HEADLINE, color: ink, size: 168, height: 880 })
  const signature = await setType(name, { ...SIGNATURE, color: ink })
  return [
    headline.at(MARGIN, MARGIN + 24),
    signature.at(MARGIN, HEIGHT - MARGIN - signature.height),
  ]
}

/** A framed card, like a sign in the shop's door. */
const centered: Layout = async ({ words, name }, { ground, ink }) => {
  const inFrame = { color: ink, align: "centre", width: 800 } as const
  const headline = await setType(words, {
    ...HEADLINE,
    ...inFrame,
    size: 132,
    leading: 1.16,
    height: 720,
  })
  const signature = await setType(name, {
    ...SIGNATURE,
    ...inFrame,
    size: 44,
    tracking: 0.04,
    height: 100,
  })
  return [
    inset(ink, 54),
    inset(ground, 58),
    headline.at((WIDTH - headline.width) / 2, 600 - headline.height / 2),
    box(ink, WIDTH / 2 - 36, 1086, 72, 4),
    signature.at((WIDTH - signature.width) / 2, 1172 - signature.height / 2),
  ]
}

/** The words stand on a band that carries the name. */
const band: Layout = async ({ words, name }, { ground, ink }) => {
  const top = 1110
  // Tinted, since a white band would run into a feed's white page.
  const strip = posterColors(mixColors(ground, ink, 0.82))
  const headline = await setType(words, { ...HEADLINE, color: ink, size: 152, height: 880 })
  const signature = await setType(name, {
    ...SIGNATURE,
    weight: "bold",
    color: strip.ink,
    size: 56,
  })
  return [
    headline.at(MARGIN, top - MARGIN - headline.height),
    box(strip.ground, 0, top, WIDTH, HEIGHT - top),
    signature.at(MARGIN, (top + HEIGHT - signature.height) / 2),
  ]
}

const LAYOUTS: Record<PosterLayout, Layout> = { plain, centered, band }

export async function drawPoster(poster: Poster): Promise<PictureCopies> {
  const colors = posterColors(poster.color)
  const ground = sharp({
    create: { width: WIDTH, height: HEIGHT, channels: 3, background: colors.ground },
  })
  return encodeCopies(ground.composite(await LAYOUTS[poster.layout](poster, colors)))
}
