import { readClaims, type ReadStatement } from "./readClaims"

/** Room for the facts and notes of several projects, or for a whole website. */
const MOST_CHARACTERS = 400_000

const remembered = new Map<string, ReadStatement[]>()
let characters = 0

/** `readClaims` for a text that is read again and again, as a project's facts are for each draft. */
export function readSource(source: string): ReadStatement[] {
  const known = remembered.get(source)
  if (known) return known
  characters += source.length
  if (characters > MOST_CHARACTERS) {
    remembered.clear()
    characters = source.length
  }
  const statements = readClaims(source)
  remembered.set(source, statements)
  return statements
}
