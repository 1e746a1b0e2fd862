import { types } from "mobx-state-tree"

/** How far the owner has got with the posts that they publish by hand. */
export const HandOverStore = types
  .model("HandOvers", {
    /** By draft: how often it was shared, which is once for each picture. */
    shares: types.map(types.integer),
    /** The drafts about which "Did you post it?" or "Did it go out?" is still to be asked. */
    questions: types.array(types.string),
  })
  .volatile(() => ({
    /** The first share is under way. iOS opens no sheet of ours over its share sheet. */
    sharing: false,
    offersReminders: false,
  }))
  .views((self) => ({
    get draftIds(): string[] {
      return [...new Set([...self.shares.keys(), ...self.questions])]
    },
  }))
  .actions((self) => ({
    setSharing(sharing: boolean): void {
      self.sharing = sharing
    },
    setShares(draftId: string, count: number): void {
      self.shares.set(draftId, count)
    },
    setQuestion(draftId: string, open: boolean): void {
      self.questions.remove(draftId)
      if (open) self.questions.unshift(draftId)
    },
    forget(draftId: string): void {
      self.shares.delete(draftId)
      self.questions.remove(draftId)
    },
    offerReminders(offers: boolean): void {
      self.offersReminders = offers
    },
  }))
