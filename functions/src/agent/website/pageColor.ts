import { textContent } from "domutils"
import { isOnWebsite } from "@domain/linkTag"
import { elementsNamed } from "@functions/platform/html/elements"
import { type HtmlPage, metaContent } from "@functions/platform/html/htmlPage"
import { fetchText } from "@functions/platform/http/fetchText"
import { FetchFailure } from "@functions/platform/http/guardedFetch"
import { resolveLink } from "@functions/platform/http/resolveLink"
import type { Runtime } from "@functions/platform/runtime"

const MOST_STYLESHEETS = 2
/** Between the strongest and the weakest of red, green and blue. Below it, a colour is a grey. */
const LEAST_CHROMA = 30
/** Their colours are the library's, not the business's. */
const LIBRARY =
  /bootstrap|font|icon|animate|normalize|reset|jquery|slick|swiper|owl|lightbox|vendor|plugins|wp-includes|wp-block|global-styles/i
const COLORED =
  /(?<![\w-])(--[\w-]{0,40}(?:primary|brand|accent|main|theme)[\w-]{0,40}|background(?:-color)?|color)\s{0,3}:([^;{}]{1,80})/gi

/** `#abc`, `#aabbcc` or `rgb(…)` in a CSS value, as `#aabbcc`. */
function colorIn(value = ""): string | undefined {
  const hex = /#([\da-f]{6}|[\da-f]{3})(?:ff)?\b/i.exec(value)?.[1]?.toLowerCase()
  if (hex) return `#${hex.length === 3 ? hex.replace(/./g, "$&$&") : hex}`
  const rgb = /rgba?\( ?(\d{1,3})[, ]{1,3}(\d{1,3})[, ]{1,3}(\d{1,3})(?:, ?1)? ?\)/i.exec(value)
  return rgb ? `#${Buffer.from(rgb.slice(1).map(Number)).toString("hex")}` : undefined
}

function isColorful(color: string | undefined): color is string {
  const channels = Buffer.from(color?.slice(1) ?? "", "hex")
  return Math.max(...channels) - Math.min(...channels) >= LEAST_CHROMA
}

/** The colour that the styles name as the brand's, or else the one that they use most. */
function mainColorOf(css: string): string | undefined {
  const uses = new Map<string, number>()
  for (const [, property, value] of css.matchAll(COLORED)) {
    const color = colorIn(value)
    if (!isColorful(color)) continue
    if (property?.startsWith("--") && !property.startsWith("--wp-admin")) return color
    uses.set(color, (uses.get(color) ?? 0) + 1)
  }
  return [...uses].sort((a, b) => b[1] - a[1])[0]?.[0]
}

async function linkedStyles(runtime: Pick<Runtime, "addresses">, page: HtmlPage): Promise<string> {
  const sheets = await Promise.all(
    elementsNamed(page.document, "link")
      .filter(({ attribs }) => attribs.rel?.toLowerCase() === "stylesheet")
      .flatMap(({ attribs }) => resolveLink(attribs.href, page.base) ?? [])
      .filter((url) => isOnWebsite(url, page.url) && !LIBRARY.test(url.pathname))
      .slice(-MOST_STYLESHEETS)
      .map(({ href }) => fetchText(runtime, href, { accept: "text/css" })),
  )
  return sheets
    .map((sheet) => (sheet instanceof FetchFailure || !sheet.ok ? "" : sheet.text))
    .join("\n")
}

/** The business's colour. Black, white and grey don't count, since every site has those. */
export async function findColor(
  runtime: Pick<Runtime, "addresses">,
  page: HtmlPage,
): Promise<string | undefined> {
  const declared = colorIn(metaContent(page, "theme-color"))
  if (isColorful(declared)) return declared
  const styles = elementsNamed(page.document, "style").filter(
    ({ attribs }) => !LIBRARY.test(attribs.id ?? ""),
  )
  return mainColorOf(textContent(styles)) ?? mainColorOf(await linkedStyles(runtime, page))
}
