/** The query parameter that carries a draft's `linkTag`, as in `https://example.com/?np=k3x9qa`. */
export const LINK_TAG_PARAMETER = "np"

function bareHost(url: URL): string {
  return url.hostname.replace(/^www\./, "")
}

/** Whether a page belongs to the owner's website, with or without `www`. */
export function isOnWebsite(page: URL, website: string): boolean {
  return bareHost(page) === bareHost(new URL(website))
}

/** The tag in a page's address, if it looks like one of ours. */
export function linkTagOf(page: URL): string | undefined {
  return page.searchParams.get(LINK_TAG_PARAMETER)?.match(/^[\w-]{1,40}$/)?.[0]
}

/** Gives a text's tagged links another draft's tag. */
export function withLinkTag(text: string, linkTag: string | undefined): string {
  const tagged = new RegExp(`(?<=[?&]${LINK_TAG_PARAMETER}=)[\\w-]+`, "g")
  return linkTag ? text.replace(tagged, linkTag) : text
}

export function taggedLink(address: string, linkTag: string): string {
  const url = new URL(address)
  url.searchParams.set(LINK_TAG_PARAMETER, linkTag)
  return url.href
}
