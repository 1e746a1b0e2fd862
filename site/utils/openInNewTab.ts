import { isWebLink } from "@/utils/links"

export function openInNewTab(url: string): void {
  if (isWebLink(url)) window.open(url, "_blank", "noreferrer")
}
