import { webLinkSchema } from "@domain/webAddress"

/** Links come from models, strangers and servers. Any other scheme could start another app. */
export function isWebLink(url: string): boolean {
  return webLinkSchema.safeParse(url).success
}

export function hostOf(url: string): string {
  return isWebLink(url) ? new URL(url).hostname : ""
}
