/* eslint-disable @typescript-eslint/no-require-imports -- React Navigation's way to load a screen on first use */
import type { ComponentType } from "react"

/** A start shows only Today, so the others' modules and libraries don't run before it. */
export const LAZY_SCREENS = {
  Approvals: (): ComponentType =>
    require("@/screens/ApprovalsScreen/ApprovalsScreen").ApprovalsScreen,
  Chat: (): ComponentType => require("@/screens/ChatScreen/ChatScreen").ChatScreen,
  Plan: (): ComponentType => require("@/screens/PlanScreen/PlanScreen").PlanScreen,
  Draft: (): ComponentType => require("@/screens/DraftScreen/DraftScreen").DraftScreen,
  Story: (): ComponentType => require("@/screens/StoryScreen/StoryScreen").StoryScreen,
  NewPost: (): ComponentType => require("@/screens/NewPostScreen/NewPostScreen").NewPostScreen,
  Scheduled: (): ComponentType =>
    require("@/screens/ScheduledScreen/ScheduledScreen").ScheduledScreen,
  Unpublished: (): ComponentType =>
    require("@/screens/UnpublishedScreen/UnpublishedScreen").UnpublishedScreen,
  Notes: (): ComponentType => require("@/screens/NotesScreen/NotesScreen").NotesScreen,
  Figures: (): ComponentType => require("@/screens/FiguresScreen/FiguresScreen").FiguresScreen,
  Settings: (): ComponentType => require("@/screens/SettingsScreen/SettingsScreen").SettingsScreen,
}
