import type { Picture, PosterLayout } from "@domain/picture"
import type { Project } from "@domain/project"
import type { Runtime } from "@functions/platform/runtime"
import { idByContent, storePicture } from "./storePicture"

/** Sets the words and the business's name on its colour. The same poster is stored once. */
export async function createPoster(
  runtime: Runtime,
  uid: string,
  { id: projectId, name, color }: Pick<Project, "id" | "name" | "color">,
  typed: string,
  layout: PosterLayout = "plain",
): Promise<Picture> {
  // Only here, so that a job which makes no poster doesn't load sharp.
  const { drawPoster } = await import("./drawPoster")
  const { words, copies } = await drawPoster({ words: typed, name, color, layout })
  const entry = { projectId, alt: words, poster: { words, layout }, inLibrary: false }
  const id = idByContent(projectId, copies)
  return storePicture(runtime, uid, { ...entry, id, origin: "poster" }, copies)
}
