import { createPoster } from "@functions/pictures/createPoster"
import type { Handler } from "./handler"

export const makePoster: Handler<"makePoster"> = async (runtime, { uid }, input) => {
  const project = await runtime.store.require(uid, "projects", input.projectId)
  const picture = await createPoster(runtime, uid, project, input.words, input.layout)
  return { pictureId: picture.id, picture }
}
