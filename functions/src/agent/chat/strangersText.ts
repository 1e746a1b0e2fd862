import { speaksAsCustomer } from "./customerVoice"

/** What an owner types before somebody else's words. */
const LEAD =
  /\b(?:reviews?|comments?|commented|complaint|feedback|wrote|writes|says|said|asks|asked|reply|respond|answer (?:this|to)|fwd?|(?:mail|message|question|dm) from|from(?=:)|von(?=:)|\w*bewertung|rezension|kommentar|beschwerde|schreibt|schrieb|geschrieben|sagt|fragt|gefragt|(?:be)?antworten?|(?:mail|nachricht|frage) (?:von|eine[rs]))\b/i
const END_OF_LEAD = /:(?!\d|\/\/)|\n|(?<=\s)(?=["„“«»](?:[^\s"„“”«»]+\s+){2})/g
/** Stars, a rating or a quoted line. */
const COPIED = /[★⭐☆]{2}|^>|^[1-5] ?(?:\/ ?5(?![/\d])|stars?\b|sterne?n?\b)/imu
const LONG_QUOTATION = /["„“«»](?=[^\s"„“”«»])(?:[^\s"„“”«»]+\s+){4}[^"„“”«»]*["“”«»]/
const LONGEST_LEAD = 200

export interface SplitMessage {
  own: string
  pasted: string
}

/** Tells the owner's words from the text that they pasted, where the message shows that it holds one. */
export function splitPasted(message: string): SplitMessage | undefined {
  for (const { index, 0: mark } of message.slice(0, LONGEST_LEAD).matchAll(END_OF_LEAD)) {
    const [own, pasted] = [message.slice(0, index), message.slice(index + mark.length).trim()]
    if (LEAD.test(own) && pasted) return { own, pasted }
  }
  return COPIED.test(message) || speaksAsCustomer(message)
    ? { own: "", pasted: message }
    : undefined
}

/** Stricter than `splitPasted`, since a note steers every later text. */
export function mayQuoteSomebody(message: string): boolean {
  const lastLine = message.slice(message.lastIndexOf("\n") + 1)
  return (
    splitPasted(message) !== undefined ||
    LONG_QUOTATION.test(message) ||
    (lastLine !== message && LEAD.test(lastLine))
  )
}
