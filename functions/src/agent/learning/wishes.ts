/** What a wish may ask for that the agent can check or remember, as owners word it. */
const WORDINGS = {
  shorter:
    /shorte[rn]|briefer|concise|tighten|\btrim\b|cut (?:it )?down|(?<=^|it |more |very )(?:short|brief)\b|(?:too|not so) (?:long|wordy)|(?:less|fewer) (?:text|words)|k(?:ü|ue|u)rzer|k(?:ü|ue)rzen?\b|knapper|straffe[rn]|(?<=^|bitte |ganz )kurz(?=$| und| halten| bitte)|(?:zu|nicht so) lang|weniger text/,
  longer:
    /(?<!no )longer|more detail|(?:too|not so) short|l(?:ä|ae)nger|ausführlich|(?:zu|nicht so) (?:kurz|knapp)/,
  friendlier:
    /friendl|warmer|nicer|casual|informal|(?:less|too|not so) (?:formal|stiff)|freundlich|herzlich|netter|locker|wärmer|(?:weniger|zu|nicht so) (?:förmlich|formell|steif)/,
  formal:
    /formal|formell|professi?on[ae]l|polite|serious\b|(?:less|too|not so) (?:casual|friendly)|f(?:ö|oe|o)rmlich|sachlich|seriös|höflich|siez|(?:weniger|zu|nicht so) locker/,
  noHashtags:
    /(?:no|without|remove|drop|delete|lose|skip|don['’]?t use|ohne|keine?|entferne?|lösche?) (?:\p{L}+ )?hash ?-?tag(?:s\b|\W*$)|hash ?-?tags (?:bitte )?(?:weg|raus|entfernen|löschen|streichen)/u,
  question:
    /(?:end|finish|close|ask|add|with)\b.*\bquestion|question at the end|(?:mit|als|eine) (?:\p{L}+ )?frage|frage (?:am|zum|ans) (?:ende|schluss)/u,
  otherLanguage:
    /translat|übersetz|\b(?:in|auf|into|ins) (?:english|german|french|spanish|italian|dutch|polish|turkish|deutsch|englisch|französisch|spanisch|italienisch|niederländisch|polnisch|türkisch)|^(?:english|englisch|german|deutsch)\b/u,
}
export type WishKind = keyof typeof WORDINGS

const NEGATED = /\b(?:not|no|don['’]?t|nicht|keine?)(?: (?:make it|be|any|more|noch))? $/

export function kindsOfWish(wish: string): WishKind[] {
  const said = wish.toLowerCase().replace(/\s+/g, " ").trim()
  const found = Object.entries(WORDINGS).flatMap(([kind, wording]) => {
    const match = wording.exec(said)
    if (!match || NEGATED.test(said.slice(0, match.index))) return []
    return [{ kind: kind as WishKind, words: match[0] }]
  })
  // "Too short" holds "short", and means its opposite.
  return found
    .filter(
      ({ words }) => !found.some((other) => other.words !== words && other.words.endsWith(words)),
    )
    .map(({ kind }) => kind)
}
