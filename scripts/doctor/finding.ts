import { clip } from "@functions/platform/text"

export interface Finding {
  /** "off" is for an optional part that isn't set up. */
  state: "fine" | "off" | "broken"
  line: string
}

export const FINE: Finding = { state: "fine", line: "fine" }

export function broken(cause: string, remedy: string): Finding {
  return { state: "broken", line: `${clip(cause, 400).replace(/\.$/, "")}. ${remedy}` }
}

/** For a `fetch` that got no answer. Its message may quote the address with its password. */
export function unreachable(setting: string, error: unknown): Finding {
  const { name, cause } = error as Error & { cause?: NodeJS.ErrnoException }
  return broken(`No answer (${cause?.code ?? name})`, `Check ${setting}, and that the server runs.`)
}

/** Unencoded, these characters end the password early, and the rest is taken for the host. */
export function unencodedPassword(setting: string, address: string): Finding | undefined {
  const [, login = ""] = /^\w+:\/\/([^/?#]*:.*)@/.exec(address) ?? []
  if (!/[/?#\\\s]|%(?![\da-f]{2})/i.test(login)) return undefined
  return broken(
    `The password in ${setting} needs percent-encoding`,
    "Write / as %2F, ? as %3F, # as %23, \\ as %5C, % as %25 and a space as %20.",
  )
}
