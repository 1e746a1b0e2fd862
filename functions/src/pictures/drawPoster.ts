import sharp from "sharp"
import type { PosterLayout } from "@domain/picture"
import { encodeCopies, type PictureCopies } from "./cleanPicture"

interface Poster {
  words: string
  name: string
  color?: string
  layout: PosterLayout
}

export async function drawPoster({
  words,
  name,
  color = "#27272a",
}: Poster): Promise<{ words: string; copies: PictureCopies }> {
  const fontfile = require.resolve("@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf")
  const escaped = `${words}\n\n${name}`.replace(/[&<>]/g, (sign) => `&#${sign.charCodeAt(0)};`)
  const text = `<span foreground="#ffffff">${escaped}</span>`
  const input = {
    text: { text, font: "Inter Bold", fontfile, width: 880, height: 900, rgba: true },
  }
  const ground = sharp({ create: { width: 1080, height: 1350, channels: 3, background: color } })
  return { words, copies: await encodeCopies(ground.composite([{ input }])) }
}
