import { listen } from "@dev/standIns/listen"

/** A page's markup or bytes, or the status with which it fails. */
export type Pages = Record<string, string | Buffer | number>

/** A website whose pages a test can change. */
export async function servePages(pages: Pages = {}) {
  const requested: string[] = []
  const site = await listen(({ url }, response) => {
    const path = decodeURI(url!)
    const page = served.pages[path] ?? 404
    requested.push(path)
    if (typeof page === "number") response.writeHead(page).end()
    else response.writeHead(200, { "content-type": served.contentType }).end(page)
  })
  const served = { ...site, pages, requested, contentType: "text/html" }
  return served
}
