import type { Document, Element } from "domhandler"
import { textContent } from "domutils"
import { elementsNamed, WITHOUT_TEXT } from "@functions/platform/html/elements"

const STRUCK_OUT = ["del", "s", "strike"]
const HIDING_STYLE = /display ?: ?none|visibility ?: ?hidden|line-through/i
const HIDING_CLASS =
  /^(?:hidden|hide|d-none|is-hidden|w-condition-invisible|sr-only|screen-reader-text|visually-?hidden|(?:text-decoration-)?line-through|strike(?:through)?|durchgestrichen|(?:old|was)[-_]?price|price[-_]{0,2}(?:old|was)|alter?[-_]?preis|streichpreis)$/i
/** Shows on a wider screen what another class hides on a narrow one. */
const SHOWING_CLASS = /^(?:d-(?:sm|md|lg|xl)-|(?:sm|md|lg|xl):)(?:block|flex|grid|inline|table)/
/** A click shows these, and price lists are often kept in them. */
const FOLDED = /tab-?pane|tab-?content|accordion/i
const CONSENT_BANNER =
  /cookie[-_]?(?:banner|bar|bot|box|consent|hinweis|law|notice|popup)|^(?:consent|cmplz|borlabs|onetrust|usercentrics|gdpr)/i
/** What visitors wrote under a page must not pass for the owner's words. */
const COMMENTS =
  /^(?:comments?|comments-area|comment-?list|kommentare|g(?:ae|ä)stebuch|guestbook)$/i
/** Sites hide these until their scripts have run, and mark them with the state of their banner. */
const WHOLE_PAGE = ["html", "body", "main"]
const MOST_LABELS = 50

/** An element's id, role and classes. */
export function labelsOf({ attribs }: Element): string[] {
  const labels = `${attribs.id ?? ""} ${attribs.role ?? ""} ${attribs.class ?? ""}`
  return labels.split(/\s+/, MOST_LABELS).filter(Boolean)
}

const hides = (style = ""): boolean => HIDING_STYLE.test(style.replace(/\s+/g, " "))

/** Selectors such as `.old`, which the page's own styles hide and no other rule of theirs shows. */
function hiddenSelectors(document: Document): Set<string> {
  const css = textContent(elementsNamed(document, "style")).replace(/\/\*[^]*?(?:\*\/|$)/g, "")
  const [hidden, shown] = [new Set<string>(), new Set<string>()]
  const open: string[] = []
  for (const [, text = "", brace] of css.matchAll(/([^{}]*)([{}]|$)/g)) {
    if (brace === "{") {
      open.push(text)
      continue
    }
    const selectors = open.pop() ?? ""
    if (hides(text)) {
      if (open.length === 0) selectors.split(",").forEach((one) => hidden.add(one.trim()))
    } else if (/display|visibility/i.test(text)) {
      selectors.match(/[.#][\w-]+/g)?.forEach((one) => shown.add(one))
    }
  }
  return new Set([...hidden].filter((selector) => !shown.has(selector)))
}

/** Tells the elements whose text is no statement of the business: hidden, struck out, or controls. */
export function hiddenIn(document: Document): (element: Element) => boolean {
  const selectors = hiddenSelectors(document)
  return (element) => {
    const { name, attribs } = element
    if (WITHOUT_TEXT.has(name) || STRUCK_OUT.includes(name)) return true
    if (name === "button") return attribs["aria-expanded"] === undefined
    if (WHOLE_PAGE.includes(name)) return false

    const labels = labelsOf(element)
    const has = (pattern: RegExp): boolean => labels.some((label) => pattern.test(label))
    if (has(CONSENT_BANNER) || has(COMMENTS)) return true
    if (has(FOLDED) || has(SHOWING_CLASS) || attribs.hidden === "until-found") return false
    return (
      attribs.hidden !== undefined ||
      hides(attribs.style) ||
      has(HIDING_CLASS) ||
      labels.some((label) => selectors.has(`${label === attribs.id ? "#" : "."}${label}`))
    )
  }
}
