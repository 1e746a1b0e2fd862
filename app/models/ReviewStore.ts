import { types } from "mobx-state-tree"
import { ALL_PROJECTS } from "@domain/values"
import type { ReviewScreen } from "@/utils/stories"

/** The chosen project, and the state of reviewing drafts. */
export const ReviewStore = types
  .model("Round", {
    /** The chosen project's id, or "all". */
    scope: ALL_PROJECTS,
  })
  .volatile(() => ({
    decisions: 0,
    /** Whether Waiting offers the next draft, as it does after one was handled in full view. */
    offersNext: false,
    /** A draft that a notification asked to open. */
    draftToOpen: undefined as string | undefined,
    screenToOpen: "Draft" as ReviewScreen,
  }))
  .actions((self) => ({
    chooseScope(scope: string): void {
      self.scope = scope
    },
    countDecision(): void {
      self.decisions += 1
    },
    offerNext(offersNext: boolean): void {
      self.offersNext = offersNext
    },
    askToOpen(draftId: string | undefined, screen: ReviewScreen = "Draft"): void {
      self.draftToOpen = draftId
      self.screenToOpen = screen
    },
  }))
