import { Refusal } from "@domain/refusal"
import type { Settings } from "./settings"

export function isApiOn(settings: Settings): boolean {
  return settings.optional("OWN_SERVER") === "on"
}

export function requireApiOn(settings: Settings): void {
  if (isApiOn(settings)) return
  throw new Refusal('The own-server API is off until the setting OWN_SERVER is "on"', {
    reason: "notConfigured",
    setting: "OWN_SERVER",
  })
}
