import { elementsNamed } from "@functions/platform/html/elements"
import { metaContent } from "@functions/platform/html/htmlPage"
import type { Runtime } from "@functions/platform/runtime"
import { clip } from "@functions/platform/text"
import { fetchPage, isPage } from "./fetchPage"
import { type PagePicture, sharedPicture, shownPictures } from "./pagePictures"
import { descriptionOf, titleOf } from "./pageText"
import { textOf, within } from "./text/passages"
import { readLines } from "./text/readLines"

const LONGEST_ARTICLE = 4000

export interface Article {
  url: string
  title: string
  /** Its beginning, in whole lines. */
  text: string
  picture?: PagePicture
  /** The day from which its "today" and "tomorrow" count, where that is known. */
  publishedOn?: string
}

/** One page without its menus and footer; nothing if it can't be read. */
export async function readArticle(
  runtime: Pick<Runtime, "addresses">,
  address: string,
): Promise<Article | undefined> {
  const page = await fetchPage(runtime, address)
  if (!isPage(page)) return undefined
  const { url, document } = page
  const [main = document] = elementsNamed(document, "main")
  const articles = elementsNamed(main, "article")
  const titled = articles.find((article) => elementsNamed(article, "h1").length > 0)
  const root = titled ?? (articles.length === 1 ? articles[0] : undefined) ?? main

  const lines = readLines(page, root)
  const body = lines.filter(({ isFrame }) => !isFrame).map(({ text }) => ({ url, text }))
  const text = textOf(within(LONGEST_ARTICLE, body)) || descriptionOf(page)
  if (!text) return undefined
  const heading = lines.find(({ isHeading, isFrame }) => isHeading && (titled || !isFrame))
  const title = clip(metaContent(page, "og:title") ?? heading?.text ?? titleOf(page), 200)
  return { url, title, text, picture: [...sharedPicture(page), ...shownPictures(page, root)][0] }
}
