import { type Element, isTag, isText, type ParentNode } from "domhandler"

const namesOf = (names: string): Set<string> => new Set(names.split(/\s+/))

/** These begin and end a line. */
export const BLOCKS = namesOf(`address article aside blockquote caption center dd details div dl dt
  fieldset figcaption figure footer form h1 h2 h3 h4 h5 h6 header hr legend li main nav ol p pre
  section summary table tr ul`)

/** A reader sees none of the text in these. */
export const WITHOUT_TEXT = namesOf(`audio canvas datalist iframe noframes noscript object script
  select style svg template textarea title video`)

interface Visitor {
  /** Returns false to pass over the element and all that it holds. */
  enter?: (element: Element) => boolean | void
  leave?: (element: Element) => void
  text?: (text: string) => void
}

/** Visits what a node holds, in reading order. */
export function walk({ children }: ParentNode, visitor: Visitor): void {
  for (const child of children) {
    if (isText(child)) visitor.text?.(child.data)
    if (!isTag(child) || visitor.enter?.(child) === false) continue
    walk(child, visitor)
    visitor.leave?.(child)
  }
}

/** Leaves out a match inside another, so that reading every match reads nothing twice. */
export function elementsNamed(root: ParentNode, ...names: string[]): Element[] {
  const found: Element[] = []
  walk(root, {
    enter(element) {
      if (names.includes(element.name)) found.push(element)
      return element !== found.at(-1) && element.name !== "svg"
    },
  })
  return found
}
