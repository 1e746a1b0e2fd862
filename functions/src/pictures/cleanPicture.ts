import sharp, { type Sharp } from "sharp"
import { LARGEST_PICTURE_BYTES, MOST_PIXELS, PICTURE_SIDE } from "@domain/picture"
import { Refusal, type RefusalDetails } from "@domain/refusal"

/** Both copies share one document, which holds 1 MiB. Ten small ones make at most 300 KB. */
const FULL = { side: PICTURE_SIDE, mostBytes: 950_000, qualities: [82, 60] }
const SMALL = { side: 480, mostBytes: 29_000, qualities: [75, 50] }

/** The first bytes of JPEG, PNG, GIF and WebP. sharp would also open SVG, TIFF and more. */
const SIGNATURE = /^(\xff\xd8\xff|\x89PNG|GIF8|RIFF.{4}WEBP)/s

interface Jpeg {
  bytes: Buffer
  width: number
  height: number
}

export interface PictureCopies {
  full: Jpeg
  small: Jpeg
}

function refusal(cause: RefusalDetails["cause"], message: string): Refusal {
  return new Refusal(message, { reason: "invalid", field: "data", cause })
}

/** Lowers the quality, and then the size, until even pure noise fits. */
async function encodeWithin(image: Sharp, limits: typeof FULL): Promise<Jpeg> {
  const { side, mostBytes, qualities } = limits
  for (const quality of qualities) {
    const { data, info } = await fitInside(image.clone(), side)
      .jpeg({ quality })
      .toBuffer({ resolveWithObject: true })
    if (data.length <= mostBytes) return { bytes: data, width: info.width, height: info.height }
  }
  return encodeWithin(image, { ...limits, side: Math.floor(side * 0.8) })
}

function fitInside(image: Sharp, side: number): Sharp {
  return image.resize(side, side, { fit: "inside", withoutEnlargement: true })
}

/** Both copies are made from bare sRGB pixels, so no metadata can carry over. */
export async function encodeCopies(image: Sharp): Promise<PictureCopies> {
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true })
  const { width, height, channels } = info
  const pixels = sharp(data, { raw: { width, height, channels } })
  const [full, small] = await Promise.all([encodeWithin(pixels, FULL), encodeWithin(pixels, SMALL)])
  return { full, small }
}

/** Decodes a file and encodes it again: upright, on white, and of an animation the first frame. */
export async function cleanPicture(file: Buffer): Promise<PictureCopies> {
  if (file.length > LARGEST_PICTURE_BYTES) {
    throw refusal("pictureTooLarge", `The picture has more than ${LARGEST_PICTURE_BYTES} bytes`)
  }
  if (!SIGNATURE.test(file.toString("latin1", 0, 12))) {
    throw refusal("notAPicture", "The file is no JPEG, PNG, WebP or GIF")
  }
  const damaged = (): never => {
    throw refusal("damagedPicture", "The picture is damaged or cut off")
  }

  // By default sharp also fails on the harmless warnings that some cameras' files give.
  const image = sharp(file, { failOn: "error", limitInputPixels: false, autoOrient: true })
  const { width, height } = await image.metadata().catch(damaged)
  if (width * height > MOST_PIXELS) {
    throw refusal("pictureTooLarge", `The picture has more than ${MOST_PIXELS} pixels`)
  }
  return encodeCopies(fitInside(image, PICTURE_SIDE).flatten({ background: "#fff" })).catch(damaged)
}
