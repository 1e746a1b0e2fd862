import type { Element, ParentNode } from "domhandler"
import { BLOCKS, walk, WITHOUT_TEXT } from "./elements"
import { parseHtml } from "./parseHtml"

/** All the text in a node, with its line breaks, and a blank line between paragraphs. */
export function textIn(root: ParentNode): string {
  const lines = [""]
  let breaks = 0
  const markEdge = ({ name }: Element): void => {
    if (BLOCKS.has(name)) breaks = Math.max(breaks, name === "p" ? 2 : 1)
  }
  walk(root, {
    enter(element) {
      if (element.name === "br") breaks++
      markEdge(element)
      return !WITHOUT_TEXT.has(element.name)
    },
    leave(element) {
      if (element.name === "td" || element.name === "th") lines[lines.length - 1] += " "
      markEdge(element)
    },
    text(text) {
      if (text.trim()) for (; breaks > 0; breaks--) lines.push("")
      lines[lines.length - 1] += text
    },
  })
  return lines
    .map((line) => line.replace(/[ \t\r\n\f]+/g, " ").trim())
    .join("\n")
    .trim()
}

/** A post's or a feed entry's markup as plain text; nothing where it is too deep or too large. */
export function htmlToText(markup: string): string | undefined {
  const parsed = parseHtml(markup)
  return parsed && !parsed.isCut ? textIn(parsed.document) : undefined
}
