import type { Request, Response } from "express"
import type { Runtime } from "@functions/platform/runtime"
import { parsePicturePath } from "./addresses"
import { findPictureFile, PICTURE_MEDIA_TYPE } from "./pictureFiles"

const STATUS = { unknown: 404, notGet: 405, expired: 410 }
/** Private, since a shared cache would go on serving a deleted picture. */
const IMMUTABLE = "private, max-age=31536000, immutable"

/** The HTTP function `picture`, and the own-server API's `/picture`. The address is the only key. */
export function createPictureHandler({
  store,
}: Pick<Runtime, "store">): (request: Request, response: Response) => Promise<void> {
  async function load({ method, path }: Request): Promise<Buffer | number> {
    if (method !== "GET" && method !== "HEAD") return STATUS.notGet
    const address = parsePicturePath(path)
    const file = address && (await findPictureFile(store, address.key, address.size))
    return file ? (file[address.size] ?? STATUS.expired) : STATUS.unknown
  }

  return async (request, response) => {
    const loaded = await load(request)
    response.set({
      "Access-Control-Allow-Origin": "*",
      "X-Content-Type-Options": "nosniff",
      "X-Robots-Tag": "noindex",
    })
    if (typeof loaded === "number") {
      response.status(loaded).set({ "Cache-Control": "no-store", Allow: "GET, HEAD" }).end()
    } else {
      response.set({ "Cache-Control": IMMUTABLE, "Content-Type": PICTURE_MEDIA_TYPE }).send(loaded)
    }
  }
}
