import { randomBytes } from "node:crypto"
import type { Picture } from "@domain/picture"
import type { Runtime } from "@functions/platform/runtime"

export type PictureSize = "full" | "small"

const FILE_NAME = /^\/([\da-f]{32})(-small)?\.jpg$/
const ADDRESS_FIELDS = ["url", "smallUrl", "mediaUrls"]

/** The secret part of a picture's addresses. It says nothing of the account. */
export function newPictureKey(): string {
  return randomBytes(16).toString("hex")
}

export function pictureAddresses(
  { functionsUrl }: Pick<Runtime, "functionsUrl">,
  key: string,
): Pick<Picture, "url" | "smallUrl"> {
  const base = `${functionsUrl}/picture/${key}`
  return { url: `${base}.jpg`, smallUrl: `${base}-small.jpg` }
}

/** Reads what follows `/picture` in an address. */
export function parsePicturePath(path: string): { key: string; size: PictureSize } | undefined {
  const [, key, small] = FILE_NAME.exec(path) ?? []
  return key ? { key, size: small ? "small" : "full" } : undefined
}

/** A JSON replacer for the own-server API, whose clients load pictures from the API itself. */
export function pointPicturesAtApi({
  functionsUrl,
  apiUrl,
}: Pick<Runtime, "functionsUrl" | "apiUrl">): (field: string, value: unknown) => unknown {
  function moved(value: unknown): unknown {
    if (Array.isArray(value)) return value.map(moved)
    const isPicture = typeof value === "string" && value.startsWith(`${functionsUrl}/picture/`)
    return isPicture ? apiUrl + value.slice(functionsUrl.length) : value
  }
  return (field, value) => (ADDRESS_FIELDS.includes(field) ? moved(value) : value)
}
