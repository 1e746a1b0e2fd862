import { t } from "i18next"
import type { FactOrigin } from "@domain/strategy"
import { isWebLink } from "@/utils/links"

/** "From your website · /preise". */
export function describeOrigin({ origin, url = "" }: FactOrigin): string[] {
  const page = isWebLink(url) ? readable(new URL(url)) : "/"
  return [t(`facts.origin.${origin}`, { ns: "site" }), page === "/" ? "" : page]
}

function readable({ pathname, search }: URL): string {
  try {
    return decodeURI(pathname + search)
  } catch {
    return pathname + search
  }
}
