import { sum } from "@domain/utils/sum"
import { hasPrice, isEssential, type Line } from "./lineKinds"

const LONGEST_PASSAGE = 1200
const LONGEST_LABEL = 80
/** Of all pages together. */
const LONGEST_TEXT = 24_000
/** A timetable must not crowd out everything else. */
const LONGEST_ESSENTIALS = 4000

export interface PageText {
  url: string
  lines: Line[]
  /** It has more than a few stray words. */
  isRead: boolean
}

/** Whole lines from under one heading, which is the first of them. */
export interface Passage {
  url: string
  text: string
}

interface Entry {
  text: string
  heading?: Line
  isEssential: boolean
}

const lengthOf = (passages: Passage[]): number => sum(passages, ({ text }) => text.length + 1)
export const textOf = (passages: Passage[]): string => passages.map(({ text }) => text).join("\n")

function entriesOf(lines: Line[]): Entry[] {
  const essential = lines.map(({ text }) => isEssential(text))
  const footerStart = lines.findLastIndex(({ isFrame }) => !isFrame) + 1
  let heading: Line | undefined
  return lines.flatMap((line, index) => {
    const { text, isHeading, isFrame } = line
    const next = lines[index + 1]
    if (isHeading || (index >= footerStart && !heading?.isFrame)) heading = undefined
    const isShort = text.length <= LONGEST_LABEL
    if (isHeading && isShort && next && !next.isHeading && (isFrame || !next.isFrame)) {
      heading = line
      return []
    }
    // Such as "Kitchen" or a branch's name above its hours.
    const isLabel = isShort && essential[index + 1] && isFrame === next?.isFrame && !hasPrice(text)
    return { text, heading, isEssential: essential[index] === true || isLabel === true }
  })
}

function gather(url: string, entries: Entry[]): Passage[] {
  const passages: Passage[] = []
  for (const [index, { text, heading }] of entries.entries()) {
    const last = passages.at(-1)
    const continues = last && heading === entries[index - 1]?.heading
    if (continues && last.text.length + text.length < LONGEST_PASSAGE) last.text += `\n${text}`
    else passages.push({ url, text: heading ? `${heading.text}\n${text}` : text })
  }
  return passages
}

/** The first passages that fit. */
export function within(room: number, passages: Passage[]): Passage[] {
  let left = room
  return passages.filter((passage) => (left -= lengthOf([passage])) >= 0)
}

/** Each page gets an equal share, and what a short page leaves goes to the longer ones. */
function shareRoom(room: number, pages: Passage[][]): Passage[] {
  const taken: Passage[] = []
  const shortestFirst = pages.toSorted((a, b) => lengthOf(a) - lengthOf(b))
  for (const [index, page] of shortestFirst.entries()) {
    taken.push(...within((room - lengthOf(taken)) / (pages.length - index), page))
  }
  const kept = new Set(taken)
  return pages.flat().filter((passage) => kept.has(passage))
}

/** A website's text: hours, address and contact first, and shared menus and footers once. */
export function passagesOf(pages: PageText[]): Passage[] {
  if (!pages.some(({ isRead }) => isRead)) return []
  const said = new Set<string>()
  const parts = pages.map(({ url, lines }) => {
    const entries = entriesOf(lines.filter(({ text, isFrame }) => !(isFrame && said.has(text))))
    for (const { text, isFrame } of lines) if (isFrame) said.add(text)
    const part = (essential: boolean): Passage[] =>
      gather(
        url,
        entries.filter((entry) => entry.isEssential === essential),
      )
    return { first: part(true), rest: part(false) }
  })
  const first = within(
    LONGEST_ESSENTIALS,
    parts.flatMap((part) => part.first),
  )
  const rest = parts.map((part) => [
    ...part.first.filter((one) => !first.includes(one)),
    ...part.rest,
  ])
  return [...first, ...shareRoom(LONGEST_TEXT - lengthOf(first), rest)]
}
