import { getSnapshot, types } from "mobx-state-tree"
import type { Draft } from "@domain/draft"

export type Edit = Pick<Draft, "text" | "revision">

const EditModel = types.model("Edit", { text: types.string, revision: types.integer })

/** What the owner has typed into drafts and not yet sent. */
export const EditStore = types
  .model("Edits", { texts: types.map(EditModel), wishes: types.map(types.string) })
  .views((self) => ({
    get draftIds(): string[] {
      return [...new Set([...self.texts.keys(), ...self.wishes.keys()])]
    },
    of(draftId: string): Edit | undefined {
      const edit = self.texts.get(draftId)
      return edit && getSnapshot(edit)
    },
  }))
  .actions((self) => ({
    write(draft: Pick<Draft, "id" | "text" | "revision">, text: string): void {
      if (text === draft.text) self.texts.delete(draft.id)
      else self.texts.set(draft.id, { text, revision: draft.revision })
    },
    writeWish(draftId: string, wish: string): void {
      if (wish) self.wishes.set(draftId, wish)
      else self.wishes.delete(draftId)
    },
    forget(draftId: string): void {
      self.texts.delete(draftId)
      self.wishes.delete(draftId)
    },
  }))
