import type { Element, ParentNode } from "domhandler"
import { BLOCKS, walk, WITHOUT_TEXT } from "@functions/platform/html/elements"
import type { HtmlPage } from "@functions/platform/html/htmlPage"
import { hiddenIn, labelsOf } from "./hiddenElements"
import { joinPieces, type Piece } from "./joinPieces"
import { hasPrice, isBareValue, isEssential, isNotice, type Line } from "./lineKinds"
import { pairValues, type UnpairedLine } from "./pairValues"
import { splitLongLine } from "./splitLongLine"

const MOST_LINES = 5000
const MOST_BANNER_LINES = 5
const FRAME =
  /^(?:(?:site|page|main)[-_]?)?(?:nav|navbar|navigation|header|footer|aside|sidebar|contentinfo)$/i
const CENTS = /(?:^|[-_])(?:cents?|decimals?|fraction)$/i

export const isHeading = ({ name }: Element): boolean => /^h[1-6]$/.test(name)

/** What the elements around a text make of it. */
interface Context {
  inHeading?: boolean
  inFrame?: boolean
  inLink?: boolean
  inPre?: boolean
  isRaised?: boolean
  holdsNotice?: boolean
  holdsButton?: boolean
  /** How many lines there were when the innermost one began. */
  firstLine: number
}

function contextOf(element: Element, outer: Context, firstLine: number): Context {
  const { name } = element
  const labels = labelsOf(element)
  return {
    inHeading: outer.inHeading || isHeading(element),
    inFrame: outer.inFrame || [name, ...labels].some((label) => FRAME.test(label)),
    inLink: outer.inLink || name === "a",
    inPre: outer.inPre || name === "pre",
    isRaised: outer.isRaised || name === "sup" || labels.some((label) => CENTS.test(label)),
    firstLine,
  }
}

/** A cookie banner that no class gives away: a small box with a notice and a button. */
function isBanner(name: string, { holdsNotice, holdsButton }: Context, lines: Line[]): boolean {
  if (name !== "div" || !holdsNotice || !holdsButton || lines.length > MOST_BANNER_LINES)
    return false
  return !lines.some(({ text }) => hasPrice(text) || isEssential(text))
}

/** The lines that a visitor sees on a page, or in one part of it. */
export function readLines(page: HtmlPage, root: ParentNode = page.document): Line[] {
  const isHidden = hiddenIn(page.document)
  const lines: UnpairedLine[] = []
  const outer: Context[] = []
  let context: Context = { firstLine: 0 }
  let pieces: (Piece & Context)[] = []
  let edge: "none" | "closed" | "sibling" = "none"
  let isLineComplete = true

  const endLine = (): void => {
    const worded = pieces.filter(({ text }) => /[\p{L}\p{N}]/u.test(text))
    const kind = {
      isHeading: worded.every(({ inHeading }) => inHeading),
      isFrame: worded.every(({ inFrame, inLink }) => inFrame || inLink),
    }
    const hasRoom = worded.length > 0 && lines.length < MOST_LINES
    for (const text of hasRoom ? splitLongLine(joinPieces(pieces)) : []) {
      if (isNotice(text)) context.holdsNotice = true
      else lines.push({ ...kind, text, isValue: isBareValue(text) })
    }
    pieces = []
  }

  walk(root, {
    enter(element) {
      isLineComplete ||= BLOCKS.has(element.name) || WITHOUT_TEXT.has(element.name)
      if (element.name === "button") context.holdsButton = true
      if (isHidden(element)) return false
      if (BLOCKS.has(element.name) || element.name === "br") endLine()
      if (edge === "closed") edge = "sibling"
      outer.push(context)
      context = contextOf(element, context, lines.length)
      return true
    },
    leave({ name }) {
      // A cell of several lines is a column, whose last line doesn't run on into the next cell.
      if (BLOCKS.has(name) || (name === "td" && lines.length > context.firstLine)) {
        endLine()
        const own = pairValues(lines.splice(context.firstLine))
        if (!isBanner(name, context, own)) lines.push(...own)
      }
      edge = "closed"
      const { holdsNotice, holdsButton } = context
      context = outer.pop() ?? context
      if (holdsNotice && holdsButton) return
      context.holdsNotice ||= holdsNotice
      context.holdsButton ||= holdsButton
    },
    text(whole) {
      for (const [index, text] of (context.inPre
        ? whole.split("\n", MOST_LINES)
        : [whole]
      ).entries()) {
        if (index > 0) endLine()
        const isRaised = context.isRaised === true
        pieces.push({ ...context, text, isRaised, startsSibling: edge === "sibling" })
      }
      edge = "none"
      isLineComplete &&= !whole.trim()
    },
  })
  endLine()
  const paired = pairValues(lines)
  // Where the page was cut in its last line, that may end in the middle of a price.
  return page.isCut && !isLineComplete ? paired.slice(0, -1) : paired
}
