import { convert, type FormatCallback } from "html-to-text"
import type { PictureLink } from "@functions/pictures/loadPictures"
import { clip } from "@functions/platform/text"

const DECORATION = /logo|icon|avatar|badge|sprite|spacer|\.svg\b/i
const SMALLEST_PICTURE = 200
const LONGEST_ADDRESS = 1000
const LONGEST_PARAGRAPH = 1500

export interface Page {
  lines: string[]
  links: URL[]
  /** Only those with an alt text: it is all that tells the model, and a blind reader, what is shown. */
  pictures: PictureLink[]
}

export function readPage(html: string, address: string): Page {
  const links: URL[] = []
  const pictures: PictureLink[] = []
  const resolved = (href = ""): URL[] =>
    href && href.length <= LONGEST_ADDRESS && URL.canParse(href, address)
      ? [new URL(href, address)].filter(({ protocol }) => protocol.startsWith("http"))
      : []

  const link: FormatCallback = (element, walk, builder) => {
    links.push(...resolved(element.attribs.href))
    walk(element.children, builder)
    builder.addInline(" ")
  }
  const picture: FormatCallback = ({ attribs }) => {
    const [url] = resolved(attribs["data-src"] ?? attribs.src)
    const alt = clip(attribs.alt ?? "", 300)
    if (!url || !alt || Number(attribs.width) < SMALLEST_PICTURE) return
    if (!DECORATION.test(`${url.pathname} ${alt}`)) pictures.push({ url: url.href, alt })
  }

  const text = convert(html, {
    wordwrap: false,
    limits: { maxDepth: 100 },
    formatters: { link, picture },
    selectors: [
      { selector: "a", format: "link" },
      { selector: "img", format: "picture" },
      ...["h1", "h2", "h3", "h4", "h5", "h6", "ul", "ol", "li", "tr"].map((selector) => ({
        selector,
        format: "block",
      })),
      ...["td", "th"].map((selector) => ({
        selector,
        format: "inlineSurround",
        options: { suffix: " " },
      })),
      ...["title", "svg", "button", "select", "template"].map((selector) => ({
        selector,
        format: "skip",
      })),
    ],
  })
  return {
    lines: text
      .split("\n")
      .map((line) => clip(line, LONGEST_PARAGRAPH))
      .filter(Boolean),
    links,
    pictures,
  }
}
