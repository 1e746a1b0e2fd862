import { getSnapshot, types } from "mobx-state-tree"
import type { Picture } from "@domain/picture"

/** Where a photo was added: on New post, in a chat thread or on a draft. */
export interface PhotoTarget {
  kind: "post" | "thread" | "draft"
  id: string
}

export interface Photo {
  /** Its name among the phone's `PhotoFiles`. */
  file: string
  target: PhotoTarget
  /** What the server made of it. */
  picture?: Picture
}

/** Photos that no draft or message holds yet. */
export const PhotoStore = types
  .model("Photos", { byFile: types.map(types.frozen<Photo>()) })
  .views((self) => ({
    get all(): Record<string, Photo> {
      return getSnapshot(self.byFile)
    },
    at({ kind, id }: PhotoTarget): Photo[] {
      return [...self.byFile.values()].filter(
        ({ target }) => target.kind === kind && target.id === id,
      )
    },
  }))
  .actions((self) => ({
    add(file: string, target: PhotoTarget): void {
      self.byFile.set(file, { file, target })
    },
    markUploaded(file: string, picture: Picture): void {
      const photo = self.byFile.get(file)
      if (photo) self.byFile.set(file, { ...photo, picture })
    },
    remove(file: string): void {
      self.byFile.delete(file)
    },
  }))
