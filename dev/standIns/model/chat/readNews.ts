import { plain, words } from "./conversation"
import { isQuestion, opensWithOrder } from "./topics"

const PEOPLE = String.raw`(?:all )?(?:the |our |my )?(?:people|everyone|everybody|customers|clients|followers|guests|them|folks|world)`
const LEUTE = String.raw`(?:(?:den|die|der|unseren?|meinen?) )?(?:allen?|leuten?|kunden|kundschaft|gästen?|followern?)`
const PADDING = String.raw`(?: (?:bitte|doch|mal|mir|uns|das|es|dazu|darüber))*`
const A_POST = String.raw`(?:me |us )?(?:an? |another )?(?:new |short |quick )?(?:post|draft|announcement|something)`
const EIN_BEITRAG = String.raw`(?:(?:einen?|nen) )?(?:neuen |kurzen )?(?:beitrag|post|entwurf|ankündigung|etwas|was)`

/** The ways of asking for a post. What remains of a message without them is the news. */
const REQUEST = new RegExp(
  String.raw`(?<!\p{L})(?:(?:and|so|und|also) )?(?:${[
    String.raw`(?:tell|inform|remind|notify) ${PEOPLE}(?: about (?:it|this|that))?`,
    String.raw`let ${PEOPLE} know|share (?:(?:it|this) )?with ${PEOPLE}|put (?:something|it) out`,
    String.raw`spread the word|get the word out|announce(?: it| this)?`,
    String.raw`(?:write|draft|make|create|do|prepare|(?:i|we)(?: need| want|['’]d like| would like)) ${A_POST}(?: about (?:it|this|that)(?! \p{L}))?`,
    String.raw`(?<!\b(?:the|this|that|der|den) (?:\p{L}+ )?)(?:post|publish|share|write|say)(?= that \S+ \S| about |:)`,
    String.raw`(?<=[,.!] ?(?:please )?)(?:post|share) (?:about )?(?:it|this|that)|promote|advertise`,
    String.raw`(?:sag|gib|erzähl)e?s?${PADDING}(?: ${LEUTE}${PADDING}(?: bescheid)?| bescheid| weiter)`,
    String.raw`lass${PADDING} ${LEUTE} wissen|informiere?${PADDING} ${LEUTE}|teile?${PADDING}(?: ${LEUTE})? mit`,
    String.raw`(?:das |es )?${LEUTE} (?:sagen|mitteilen|informieren|bescheid (?:geben|sagen))`,
    String.raw`(?:schreib|mach|erstell|verfass|entwirf|post|ich brauch)e?${PADDING} ${EIN_BEITRAG}(?: dazu| darüber)?`,
    String.raw`kündige?${PADDING}(?: an)?|poste${PADDING}|bewirb|schreibe?(?=,? dass)`,
    String.raw`(?:das |es )?(?:posten|ankündigen|weitersagen|bescheid (?:geben|sagen))`,
    String.raw`${EIN_BEITRAG}(?=.* (?:schreiben|erstellen|verfassen))`,
  ].join("|")})(?!\p{L})`,
  "giu",
)
const COURTESY =
  /^(?:hi|hey|hallo|hello)\b|\b(?:(?:can|could|would) you|please|thanks|thank you|kannst du|könntest du|bitte|danke)\b| (?:schreiben|erstellen|verfassen)(?=\W*$)/giu
const LOOSE_ENDS = /^[\s,.:;!?–—-]+|[\s,.:;!?–—-]+$/gu
const INTRODUCES_CLAUSE = /^(?:saying(?: that)?|that says|that|dass) /i
const INTRODUCES_SUBJECT = /^(?:about|on(?! \p{L}+day)|for|über|zum thema|zu|für) /iu

const FORBIDS = words`
  (dont|do not) (tell|post|announce|write)|nicht (posten|ankundigen|weitersagen)|niemandem
`
const OURSELVES = words`we|were|well|weve|our|im|i am|shop|store|wir|uns|unser\w*|laden|gibt es|es gibt`
const HAPPENING = words`
  open\w*|clos\w+|new|now|offer\w*|sale|discount|off|holidays?|vacation|back|launch\w*|hiring|looking for
  mov(ed|ing)|start\w*|host\w*|celebrat\w+|won|\w+days?|tomorrow|weekend|sell\w*|deliver\w*
  \w*offne\w*|offen|schliess\w*|neue?[nrs]?|jetzt|ab|angebot\w*|rabatt|\w*urlaub|wieder|suchen|ziehen|feiern
  gewonnen|\w+tags?|mittwochs?|morgen|heute|wochenende|bieten|liefern
`
const PLAINLY_NEWS = words`
  closed|sold out|(is|are) back|^new(?! drafts?)|percent off|\d+ ?% (off|rabatt)
  geschlossen|ausverkauft|wieder da|^neu|ruhetag|betriebs(ferien|urlaub)
`

export interface News {
  /** In the owner's words; empty where they asked for a post without saying on what. */
  words: string
  /** A subject, as in "write about our soups", where other news is a sentence. */
  isSubject: boolean
}

/** The news in a message that asks for a post, or that plainly states some. */
export function readNews(message: string): News | undefined {
  const typed = plain(message)
  if (isQuestion(message) || FORBIDS.test(typed)) return undefined
  if (message.search(REQUEST) >= 0) return newsIn(message)
  const statesNews = PLAINLY_NEWS.test(typed) || (OURSELVES.test(typed) && HAPPENING.test(typed))
  return statesNews && !opensWithOrder(message) ? newsIn(message) : undefined
}

/** Takes any message as news. */
export function newsIn(message: string): News {
  const rest = message
    .replace(/(?<=\bkündige? .+) an\W*$/iu, "")
    .replace(REQUEST, "")
    .replace(COURTESY, "")
    .replace(/ {2,}/g, " ")
    .replace(LOOSE_ENDS, "")
  const content = rest.replace(INTRODUCES_CLAUSE, "").replace(INTRODUCES_SUBJECT, "")
  const takesObject =
    /\b(?:promote|advertise|announce|bewirb|kündige?) (?:our|the|my|unser|d[aei][sne]\b)/iu
  return {
    words: /^dass /i.test(rest) ? asMainClause(content) : content,
    isSubject: INTRODUCES_SUBJECT.test(rest) || (takesObject.test(message) && !/^wir /i.test(rest)),
  }
}

/** "wir am Montag geschlossen haben" becomes "wir haben am Montag geschlossen". */
function asMainClause(clause: string): string {
  const subjectMiddleVerb =
    /^((?:(?:der|die|das|unsere?|meine?) (?:\p{Ll}+ )*)?\S+) ((?:[^,.]|(?<=\d)[,.])+) (\p{L}+)/u
  return clause.replace(subjectMiddleVerb, "$1 $3 $2")
}
