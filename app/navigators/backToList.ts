import { type NavigationAction, type NavigationState, StackActions } from "@react-navigation/native"

/** Leaves a draft that is dealt with, and its story's screen too if it was opened from there. */
export function backToList({ routes }: NavigationState): NavigationAction {
  return StackActions.pop(routes.at(-2)?.name === "Story" ? 2 : 1)
}
