import { parse } from "tldts"
import { isOnWebsite, LINK_TAG_PARAMETER } from "@domain/linkTag"

/** With a scheme, or a bare domain such as `example.com/menu`, which readers take for a link too. */
const LINK =
  /(?:\b[hH][tT]{2}[pP][sS]?:\/\/[^\s<>"„“”]+|(?<![\p{L}\p{N}@._-])(?:[\p{L}\p{N}-]+\.)+[a-z]{2,}(?![\p{L}\p{N}._-]*@|\p{L})(?:[/?][^\s<>"„“”]*)?)(?<![.,;:!?)'’])/gu

function urlOf(link: string): URL | undefined {
  const hasScheme = /^https?:/i.test(link)
  const address = hasScheme ? link : `https://${link}`
  return URL.canParse(address) && (hasScheme || parse(address).isIcann)
    ? new URL(address)
    : undefined
}

export function replaceLinks(text: string, replace: (link: string, url: URL) => string): string {
  return text.replace(LINK, (link) => {
    const url = urlOf(link)
    return url ? replace(link, url) : link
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
    return url.href
  })
}
