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
