import { randomUUID } from "expo-crypto"
import { t } from "i18next"
import { useState } from "react"
import type { Picture } from "@domain/picture"
import { DAY_MS, later } from "@domain/utils/days"
import type { Photo, PhotoTarget } from "@/models/PhotoStore"
import { describeFailure } from "@/services/server/describeFailure"
import type { PhotoSource } from "@/services/system/system"
import { useNodpost } from "./contexts"
import { useObserved } from "./useObserved"
import { useOperation } from "./useOperation"

/** The server removes a picture that nothing has used for a week. */
const UPLOAD_LASTS_MS = 6 * DAY_MS

export interface Photos {
  photos: Photo[]
  /** The file that is being sent. */
  uploading?: string
  /** Why the last upload failed. */
  problem?: string
  pick: (source: PhotoSource, most: number) => Promise<"added" | "none" | "denied" | "failed">
  /** Sends those that the project lacks. Yields all their pictures, unless one fails. */
  upload: (projectId: string) => Promise<Picture[] | undefined>
  remove: (file: string) => void
  clear: () => void
}

/** The photos that were added in one place. Each stays on the phone until it is removed. */
export function usePhotos(target: PhotoTarget): Photos {
  const { state, services } = useNodpost()
  const { pickPhotos, photoFiles } = services.system
  const addPicture = useOperation("addPicture")
  const [progress, setProgress] = useState<Pick<Photos, "uploading" | "problem">>({})
  useObserved(() => state.photos.all)

  async function pick(source: PhotoSource, most: number): ReturnType<Photos["pick"]> {
    try {
      const jpegs = await pickPhotos(source, most)
      if (jpegs === "denied") return jpegs
      for (const jpeg of jpegs) {
        const file = randomUUID()
        photoFiles.write(file, jpeg)
        state.photos.add(file, target)
      }
      return jpegs.length > 0 ? "added" : "none"
    } catch (error) {
      console.warn("The photo could not be taken", error)
      return "failed"
    }
  }

  /** Yields what went wrong, if anything. */
  async function uploadMissing(projectId: string): Promise<string | undefined> {
    for (const { file, picture } of state.photos.at(target)) {
      if (
        picture?.projectId === projectId &&
        later(picture.createdAt, UPLOAD_LASTS_MS) > new Date()
      )
        continue
      setProgress({ uploading: file })
      const data = await photoFiles.read(file).catch(console.warn)
      if (!data) return t("pictures.unreadable")
      const outcome = await addPicture.run({ projectId, data })
      if (outcome.kind !== "ok") return describeFailure(outcome)
      state.photos.markUploaded(file, outcome.value.picture)
    }
    return undefined
  }

  async function upload(projectId: string): ReturnType<Photos["upload"]> {
    const problem = await uploadMissing(projectId)
    setProgress({ problem })
    return problem ? undefined : state.photos.at(target).flatMap(({ picture }) => picture ?? [])
  }

  function remove(file: string): void {
    state.photos.remove(file)
    photoFiles.remove(file)
  }

  const clear = (): void => state.photos.at(target).forEach(({ file }) => remove(file))
  return { photos: state.photos.at(target), ...progress, pick, upload, remove, clear }
}
