import { cleanPicture } from "@functions/pictures/cleanPicture"
import { requireRoom, storePicture } from "@functions/pictures/storePicture"
import type { Handler } from "./handler"

/** What a browser's FileReader and canvas put before the base64. */
const DATA_URL_PREFIX = /^\s*data:[^,]{0,200},/i

export const addPicture: Handler<"addPicture"> = async (runtime, { uid }, input) => {
  const { projectId, data, alt = "", inLibrary = false } = input
  const [copies] = await Promise.all([
    cleanPicture(Buffer.from(data.replace(DATA_URL_PREFIX, ""), "base64")),
    runtime.store.require(uid, "projects", projectId),
    requireRoom(runtime.store, uid, 1),
  ])
  const entry = { projectId, origin: "photo", alt, inLibrary } as const
  const picture = await storePicture(runtime, uid, entry, copies)
  return { pictureId: picture.id, picture }
}
