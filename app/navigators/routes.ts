import type { NavigatorScreenParams } from "@react-navigation/native"

export type TabRoutes = {
  Today: undefined
  Approvals: undefined
  Chat: undefined
  Plan: undefined
}

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined
  Draft: { draftId: string }
  Scheduled: undefined
  Figures: undefined
  Settings: undefined
}

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- it types useNavigation
    interface RootParamList extends StackRoutes {}
  }
}
