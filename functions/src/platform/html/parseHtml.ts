import { type Document, DomHandler } from "domhandler"
import { Parser } from "htmlparser2"

// For each tag, the parser's time grows with the elements that are open or were never closed.
export const DEEPEST_NESTING = 300
const MOST_ELEMENTS = 20_000

class TooDeep extends Error {}
class TooMany extends Error {}

class BoundedHandler extends DomHandler {
  private elements = 0

  override onopentag(name: string, attribs: Record<string, string>): void {
    if (this.tagStack.length > DEEPEST_NESTING) throw new TooDeep()
    if (++this.elements > MOST_ELEMENTS) throw new TooMany()
    super.onopentag(name, attribs)
  }

  // Left out, so that the text on both sides of them stays one.
  override oncomment(): void {}
  override oncommentend(): void {}
  override onprocessinginstruction(): void {}
}

export interface ParsedHtml {
  document: Document
  /** It has too many elements, so this is only its first part. */
  isCut: boolean
}

/** The one parser for markup from outside. Returns nothing for markup that is nested too deeply. */
export function parseHtml(markup: string): ParsedHtml | undefined {
  const handler = new BoundedHandler()
  try {
    new Parser(handler).end(markup)
    return { document: handler.root, isCut: false }
  } catch (error) {
    if (error instanceof TooMany) return { document: handler.root, isCut: true }
    if (error instanceof TooDeep) return undefined
    throw error
  }
}
