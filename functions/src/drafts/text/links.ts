import { domainToUnicode } from "node:url"
import { parse } from "tldts"
import { isOnWebsite, LINK_TAG_PARAMETER } from "@domain/linkTag"
import { LINK } from "@domain/postLength"

/** Such as `example.com/menu`, which readers take for a link too. */
const BARE_LINK =
  /(?<![\p{L}\p{N}@._-])(?:[\p{L}\p{N}-]{1,63}\.){1,6}[a-z]{2,}(?![\p{L}\p{N}._-]{0,64}@|\p{L})(?:[/?][^\s<>"„“”]*)?(?<![.,;:!?)'’])/u
const ANY_LINK = new RegExp(`${LINK.source}|${BARE_LINK.source}`, LINK.flags)
/** "Gut.Es schmeckt" lacks a space, and is no Spanish website. */
const RUN_ON_SENTENCE = /^[^/?]*\.\p{Lu}\p{Ll}+$/u

function urlOf(link: string): URL | undefined {
  const hasScheme = /^https?:/i.test(link)
  const address = hasScheme ? link : `https://${link}`
  const isLink = hasScheme || (parse(address).isIcann && !RUN_ON_SENTENCE.test(link))
  return isLink && URL.canParse(address) ? new URL(address) : undefined
}

export function replaceLinks(
  text: string,
  replace: (link: string, url: URL, at: number) => string,
): string {
  return text.replace(ANY_LINK, (link, at: number) => {
    const url = urlOf(link)
    return url ? replace(link, url, at) : link
  })
}

/** The same for every spelling of a page's address, with or without a draft's tag. */
export function pageKey({ host, pathname, search }: URL): string {
  const query = new URLSearchParams(search)
  query.delete(LINK_TAG_PARAMETER)
  return `${host.replace(/^www\./, "")}${pathname.replace(/\/$/, "")}?${query}`
}

/** Marks every link to the owner's site, so that its visitors are credited to this draft. */
export function tagLinks(text: string, website: string, linkTag: string): string {
  return replaceLinks(text, (link, url) => {
    if (!isOnWebsite(url, website)) return link
    url.searchParams.set(LINK_TAG_PARAMETER, linkTag)
    // `url.href` would turn umlauts into punycode and percent signs.
    const [, path = "/"] = /^(?:https?:\/\/)?[^/?#]*(\/[^?#]*)?/i.exec(link) ?? []
    const host = domainToUnicode(url.hostname) + (url.port && `:${url.port}`)
    return `${url.protocol}//${host}${path}${url.search}${url.hash}`
  })
}
