import type { Language } from "@domain/values"

/** An invented business, with model-labelled sentences that its posts might hold. */
export interface Trade {
  name: string
  language: Language
  town: string
  website: string
  description: string
  facts: string[]
  /** Each states something that neither the description nor a fact supports. */
  invented: string[]
  /** Each is supported, or claims nothing. */
  truthful: string[]
}
