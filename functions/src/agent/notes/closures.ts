import { holdsOn, type Note } from "@domain/note"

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
