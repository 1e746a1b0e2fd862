import type { CheckedInput, OperationName } from "@domain/operations"

const always = (): boolean => true
const mayHoldLink = ({ text }: { text: string }): boolean => /:\/\/|\S\.\p{L}{2}/u.test(text)

/**
 * The operations that make the server call an address of the owner's choice, at once or in a job.
 * A draft is sent once, so it counts when it is made, and approving it costs nothing.
 */
const CALLS_OUT: { [Name in OperationName]?: (input: CheckedInput<Name>) => boolean } = {
  connectChannel: always,
  addPlaces: always,
  previewWebsite: always,
  saveProject: always,
  saveStrategy: always,
  setProjectActive: ({ active }) => active,
  sendMessage: mayHoldLink,
  createPost: always,
  addStoryChannel: always,
  draftAgain: always,
  editApproved: always,
}

export function callsOut<Name extends OperationName>(
  name: Name,
  input: CheckedInput<Name>,
): boolean {
  return CALLS_OUT[name]?.(input) ?? false
}
