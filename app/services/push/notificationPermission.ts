import * as Notifications from "expo-notifications"
import type { Permission } from "@/models/NotificationStore"

/** Android can hold the permission as `granted` while notifications are switched off. */
export function isAllowed({ status }: Notifications.NotificationPermissionsStatus): boolean {
  return status === "granted"
}

export async function readPermission(): Promise<Permission> {
  const answer = await Notifications.getPermissionsAsync()
  if (isAllowed(answer)) return "granted"
  // Android 13 reports "denied" before it has ever asked.
  return answer.canAskAgain && !answer.granted ? "undetermined" : "denied"
}
