import { getSnapshot, types } from "mobx-state-tree"
import type { Draft } from "@domain/draft"

const MOST_LEFTOVERS = 20

export interface Edit extends Pick<Draft, "text" | "revision"> {
  /** The text that was edited. While that stands, a new time or picture doesn't outdate the edit. */
  base?: string
}

const EditModel = types.model("Edit", {
  text: types.string,
  revision: types.integer,
  base: types.maybe(types.string),
})

/** What the owner has typed into drafts and not yet sent. */
export const EditStore = types
  .model("Edits", {
    texts: types.map(EditModel),
    wishes: types.map(types.string),
    /** Edits of drafts that were handled elsewhere. They can only be read and copied. */
    leftovers: types.map(types.string),
  })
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
      else self.texts.set(draft.id, { text, revision: draft.revision, base: draft.text })
    },
    writeWish(draftId: string, wish: string): void {
      if (wish) self.wishes.set(draftId, wish)
      else self.wishes.delete(draftId)
    },
    forget(draftId: string): void {
      for (const typed of [self.texts, self.wishes, self.leftovers]) typed.delete(draftId)
    },
  }))
  .actions((self) => ({
    keepAsLeftover(draftId: string): void {
      const text = self.of(draftId)?.text
      self.texts.delete(draftId)
      self.wishes.delete(draftId)
      if (text) self.leftovers.set(draftId, text)
      for (const old of [...self.leftovers.keys()].slice(0, -MOST_LEFTOVERS)) self.forget(old)
    },
  }))
