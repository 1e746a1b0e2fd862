import sharp, { type OverlayOptions, type Raw } from "sharp"

const FONTS = {
  bold: {
    font: "Inter Bold",
    fontfile: require.resolve("@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf"),
  },
  medium: {
    font: "Inter Medium",
    fontfile: require.resolve("@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf"),
  },
}
/** Rather than be set smaller than this, a very long word is broken. */
const SMALLEST_UNBROKEN = 40
const SMALLEST = 10
const PANGO_UNITS = 1024
/** No line ends within "3,50 €", "11. Januar" or "11 January". */
const BOUND_SPACE = /(?<=\d) (?=[\p{Sc}%])|(?<=(?:^|\s)\d\d?\.?) (?=\p{Lu})/gu

interface TypeStyle {
  weight: keyof typeof FONTS
  color: string
  /** In pixels. It shrinks until the text fits `width` and `height`. */
  size: number
  width: number
  height: number
  align: "left" | "centre"
  /** These two are shares of the size. */
  tracking: number
  leading: number
}

interface TypeBlock {
  width: number
  height: number
  at: (left: number, top: number) => OverlayOptions
}

/** Pango reads its text as markup. */
function escapeMarkup(text: string): string {
  return text.replace(/[&<>]/g, (sign) => `&#${sign.charCodeAt(0)};`)
}

function blockOf(input: Buffer, { width, height, channels }: Raw): TypeBlock {
  const layer = { input, raw: { width, height, channels } }
  return {
    width,
    height,
    at: (left, top) => ({ ...layer, left: Math.round(left), top: Math.round(top) }),
  }
}

async function render(
  text: string,
  style: TypeStyle,
  size: number,
  wrapAt?: number,
): Promise<TypeBlock> {
  const { font, fontfile } = FONTS[style.weight]
  const units = (share: number): number => Math.round(share * size * PANGO_UNITS)
  const attributes = `foreground="${style.color}" letter_spacing="${units(style.tracking)}" line_height="${units(style.leading)}"`
  const { data, info } = await sharp({
    text: {
      text: `<span ${attributes}>${escapeMarkup(text)}</span>`,
      font: `${font} ${size}`,
      fontfile,
      dpi: 72,
      width: wrapAt,
      wrap: "word-char",
      align: style.align,
      rgba: true,
    },
  })
    .raw()
    .toBuffer({ resolveWithObject: true })
  return blockOf(data, info)
}

/** Sets a text as large as its box allows, with its longest word still on one line. */
export async function setType(words: string, style: TypeStyle): Promise<TypeBlock> {
  if (!words) return blockOf(Buffer.alloc(4), { width: 1, height: 1, channels: 4 })
  const text = words.replace(BOUND_SPACE, "\u00a0")
  const pieces = text.split(/[ \n]+|(?<=\p{L}-)(?=\p{L})/u).join("\n")
  // Its ink is measured, which is a little narrower than the room that it takes.
  const longestInEms = (1.03 * (await render(pieces, style, style.size)).width) / style.size

  const fitting = Math.max(style.width / longestInEms, SMALLEST_UNBROKEN)
  let size = Math.floor(Math.min(style.size, fitting))
  let block = await render(text, style, size, style.width)
  while (block.height > style.height && size > SMALLEST) {
    size = Math.floor(size * 0.92)
    block = await render(text, style, size, style.width)
  }

  // The narrowest column with as many lines leaves no word alone on the last.
  const { height } = block
  for (const share of [0.9, 0.8, 0.7]) {
    const width = Math.round(style.width * share)
    const narrower = width >= longestInEms * size && (await render(text, style, size, width))
    if (!narrower || narrower.height > height + size / 2) break
    block = narrower
  }
  return block
}
