import { parse } from "tldts"
import { isOnWebsite } from "@domain/linkTag"
import type { Source } from "@domain/stats"
import {
  ADVERTISING,
  NETWORK_NAMES,
  NETWORKS,
  SEARCH_ENGINES,
  SEARCH_NAMES,
  SEARCH_PORTALS,
  WEB_MAIL,
} from "./referrers"

const AD_CLICK_IDS = ["gclid", "gbraid", "wbraid", "dclid", "gad_source", "msclkid", "ttclid"]
const AD_OR_MAIL_MEDIUM = /^(cp[acmv]|ppc|paid.*|ads?|display|banner|e[-_ ]?mail|newsletter)$/
const MAIL_LABEL = /^((web|e)?mail(er|business)?\d*|owa)$/

/** Where a visitor came from, by the page's campaign parameters and then by its referrer. */
export function sourceOf(page: URL, referrer: string): Source {
  const query = page.searchParams
  const medium = query.get("utm_medium")?.toLowerCase() ?? ""
  if (AD_OR_MAIL_MEDIUM.test(medium) || AD_CLICK_IDS.some((id) => query.has(id))) return "other"
  if (medium === "social") return "social"
  if (!referrer) return sourceWithoutReferrer(query)

  const from = URL.parse(referrer)
  if (!from?.hostname) return "other"
  if (isOnWebsite(from, page.href)) return sourceWithoutReferrer(query)
  // An Android app is named like a domain backwards: `com.linkedin.android`.
  const app = from.protocol === "android-app:" && from.hostname.split(".").reverse().join(".")
  return (app && knownSource(app)) || knownSource(from.hostname) || "referral"
}

/** Most apps send no referrer, but some name themselves in the link. */
function sourceWithoutReferrer(query: URLSearchParams): Source {
  if (query.has("fbclid")) return "social"
  const named = query.get("utm_source")?.trim().toLowerCase()
  if (!named) return "direct"
  if (named.includes(".")) return knownSource(named) ?? "referral"
  // As in `ig_web_copy_link` or `instagram-bio`.
  const [name = ""] = named.split(/[\s_-]/)
  if (NETWORK_NAMES.has(name)) return "social"
  return SEARCH_NAMES.has(name) ? "search" : (knownSource(`${name}.com`) ?? "other")
}

function knownSource(hostname: string): Source | undefined {
  const { subdomain, domainWithoutSuffix, publicSuffix, isIcann } = parse(hostname.toLowerCase())
  if (!domainWithoutSuffix) return undefined
  const labels = (subdomain ?? "").split(".").filter((label) => !/^(www|m|)$/.test(label))
  const suffixes = isIcann ? [publicSuffix, "*"] : [publicSuffix]
  const parts = [...labels, domainWithoutSuffix]
  const listed = (list: Set<string>, from: number): boolean =>
    suffixes.some((suffix) => list.has([...parts.slice(from), suffix].join(".")))
  const under = (list: Set<string>): boolean => parts.some((_, from) => listed(list, from))

  if (listed(SEARCH_PORTALS, 0) || under(SEARCH_ENGINES)) return "search"
  if (under(NETWORKS) || publicSuffix === "social" || labels[0] === "social") return "social"
  const isMail = under(WEB_MAIL) || labels.some((label) => MAIL_LABEL.test(label))
  return isMail || under(ADVERTISING) ? "other" : undefined
}
