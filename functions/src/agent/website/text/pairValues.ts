import { hasPrice, type Line, namesDay } from "./lineKinds"

export interface UnpairedLine extends Line {
  /** A price or hours whose name stands on another line. */
  isValue: boolean
  /** A name that has been given its value. */
  isPaired?: boolean
}

/** A name, a few lines about it and its price. */
const MOST_NAME_LINES = 4
const LONGEST_NAME = 400

function joined(lines: UnpairedLine[]): UnpairedLine {
  const texts = lines.map(({ text, isValue }, index) => {
    const next = lines[index + 1]
    if (!next) return text
    if (/\d$/.test(text) && /^\d/.test(next.text)) return `${text} · `
    const gap = isValue === next.isValue && !/[:,!?]$/.test(text) ? ", " : " "
    return text.replace(/(?<=\p{L}{4})\.$/u, "") + gap
  })
  const isFrame = lines.every((line) => line.isFrame)
  return { text: texts.join(""), isHeading: false, isFrame, isValue: false, isPaired: true }
}

/** Runs of names, each with the run of values that follows it. */
function runsOf(lines: UnpairedLine[]): { names: UnpairedLine[]; values: UnpairedLine[] }[] {
  const runs: ReturnType<typeof runsOf> = []
  for (const [index, line] of lines.entries()) {
    if (index === 0 || (!line.isValue && lines[index - 1]?.isValue))
      runs.push({ names: [], values: [] })
    runs.at(-1)?.[line.isValue ? "values" : "names"].push(line)
  }
  return runs
}

function canName({ text, isPaired }: UnpairedLine): boolean {
  return !isPaired && text.length <= LONGEST_NAME && (namesDay(text) || !hasPrice(text))
}

/** Days in one column and their hours in the next, or dishes and their prices. */
function pairColumns(names: UnpairedLine[], values: UnpairedLine[]): UnpairedLine[] | undefined {
  const start = names.findLastIndex((line) => line.isHeading || !canName(line)) + 1
  const column = names.slice(start)
  const isList = column.length > 2 || column.every(({ text }) => namesDay(text))
  if (column.length !== values.length || !isList) return undefined
  const rows = column.map((name, row) => joined([name, ...values.slice(row, row + 1)]))
  return [...names.slice(0, start), ...rows]
}

/** The values go to the last `span` names, or to all since a heading just above them. */
function pairRun(names: UnpairedLine[], values: UnpairedLine[], span: number): UnpairedLine[] {
  const near = names
    .slice(names.findLastIndex((line) => !canName(line)) + 1)
    .slice(-MOST_NAME_LINES)
  if (values.length === 0 || values.length > MOST_NAME_LINES || near.length === 0)
    return [...names, ...values]
  const heading = span === 1 ? -1 : near.findLastIndex(({ isHeading }) => isHeading)
  const own = heading < 0 ? near.slice(-span) : near.slice(heading)
  return [...names.slice(0, -own.length), joined([...own, ...values])]
}

/** Puts each price and each day's hours among one element's lines on the line of its name. */
export function pairValues(lines: UnpairedLine[]): UnpairedLine[] {
  if (new Set(lines.map(({ isValue }) => isValue)).size < 2) return lines
  // Also a second price below a name and its first.
  if (lines.length === 2 && lines.every(({ text }) => text.length <= LONGEST_NAME))
    return [joined(lines)]
  const runs = runsOf(lines)
  const opensWithValue = runs[0]?.names.every(({ isHeading }) => isHeading && runs.length > 2)
  const namesAreHeadings = runs[0]?.names.length && runs[1]?.names.at(-1)?.isHeading
  const valuesComeFirst = opensWithValue && !namesAreHeadings && !lines.at(-1)?.isValue
  // In a list, the shortest entry shows how many lines a name takes.
  const span = runs.reduce(
    (least, { names, values }) => (values.length ? Math.min(least, names.length || 1) : least),
    MOST_NAME_LINES,
  )
  const paired = runs.flatMap(({ names, values }, index) => {
    if (!valuesComeFirst) return pairColumns(names, values) ?? pairRun(names, values, span)
    const before = runs[index - 1]?.values
    return before ? [joined([...before, ...names.slice(0, 1)]), ...names.slice(1)] : names
  })
  // A value that found no name here must not take one from further away.
  return paired.map((line) => ({ ...line, isValue: false }))
}
