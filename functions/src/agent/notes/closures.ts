import { holdsOn, type Note } from "@domain/note"
import { shiftDay } from "@domain/utils/days"

export function closuresIn(notes: Note[]): Note[] {
  return notes.filter(({ kind }) => kind === "closed")
}

export function isClosedOn(notes: Note[], day: string): boolean {
  return closuresIn(notes).some((closure) => holdsOn(closure, day))
}

/** Whether the owner has said something about this very day. */
export function hasNoteOn(notes: Note[], day: string): boolean {
  return isClosedOn(notes, day) || notes.some(({ from, until }) => from === day || until === day)
}

/** The stored closures that share some days with a new one, but not all: it may be meant to correct them. */
export function partlyRepeated(stored: Note[], added: Note[]): Note[] {
  return closuresIn(stored).filter((old) =>
    closuresIn(added).some(
      ({ from = "", until = "" }) =>
        (holdsOn(old, from) && holdsOn(old, shiftDay(from, -1))) ||
        (holdsOn(old, until) && holdsOn(old, shiftDay(until, 1))),
    ),
  )
}
