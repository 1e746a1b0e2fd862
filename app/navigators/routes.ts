import type { NavigatorScreenParams } from "@react-navigation/native"

export type TabRoutes = {
  Today: undefined
  Approvals: { segment: "waiting" | "posted" } | undefined
  Chat: undefined
  Plan: undefined
}

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined
  /** With `editing`, the keyboard opens at once. */
  Draft: { draftId: string; editing?: boolean }
  Story: { draftId: string }
  NewPost: undefined
  Scheduled: undefined
  Unpublished: undefined
  Notes: undefined
  Figures: undefined
  Settings: undefined
}

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- it types useNavigation
    interface RootParamList extends StackRoutes {}
  }
}
