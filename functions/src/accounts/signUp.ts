import type { Settings } from "@functions/platform/settings"

/** SIGN_UP is "all" or a list of addresses. Without it, nobody can sign up. */
export function maySignUp(settings: Settings, email: string): boolean {
  const admitted = settings.optional("SIGN_UP")?.toLowerCase() ?? ""
  return admitted === "all" || admitted.split(/[\s,;]+/).includes(email)
}
