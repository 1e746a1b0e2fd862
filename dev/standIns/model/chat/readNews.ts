import { sentencesOf } from "../facts"
import { plain, words } from "./conversation"
import { isQuestion, opensWithOrder } from "./topics"

export const NETWORKS =
  /\b(?:insta(?:gram)?|facebook|google|whatsapp|linkedin|bluesky|threads|mastodon|tiktok)\b/gi

/** The ways of asking for a post. What follows one says where and when, and then perhaps what. */
const REQUEST = new RegExp(
  String.raw`(?:^|[\s,])(?:(?:and|so|und|but|aber|please|bitte|can you|kannst du) )*(?:${[
    String.raw`(?:tell|remind|let) (?:our |the )?(?:people|everyone|customers|them)(?: know)?`,
    String.raw`(?:write|draft|make) (?:an? |\w+ )?posts?|announce|(?<=^|, |and |please |you )(?:post|share|write)`,
    String.raw`(?:sag|gib)e?s?(?: bitte| es)?(?: (?:den )?(?:allen|leuten|kunden)(?: bescheid)?| bescheid|(?= [^.,]+ bescheid))`,
    String.raw`(?:schreib|mach)e? (?:\w+ )?(?:beitrag|beiträge|post)|poste|kündige|(?=(?:sofort|jetzt) posten)`,
    String.raw`(?:only|nur)(?= (?:on|am|auf) .*${NETWORKS.source})|(?:with|mit)(?= \w+ (?:reminder|erinnerung))`,
  ].join("|")})\b`,
  "i",
)
const INTRODUCES_NEWS = /,? (?:that|dass|about|über) (?=\S+ \S)|:(?![\d/])| (?=https?:|our |unser)/i
const RULE =
  /^(?:please |bitte )?(?:never|always|nie(?:mals)? |stop saying|(?:don['’]?t|do not) (?:say|use|mention|call))|\b(?:sag|schreib|erwähn|verwende|benutz|nenn)e? (?:\S+ )?(?:nie|niemals|immer|nicht)\b|^bitte nicht \S+ (?:sagen|schreiben)/i
const FORBIDS = words`(dont|do not) (tell|post|announce|write)|nicht (posten|ankundigen|weitersagen)`
const STATES_NEWS = words`
  ^(we|were|weve|our|wir|unser\w*)|closed|sold out|fully booked|(is|are) back|^new(?! drafts?)|until|costs?|\d.* now|now \D?\d+|\d+(?= ?[%€])|(?<=[€£$])\d+
  geschlossen|ausverkauft|ausgebucht|wieder da|^neu\w{0,2}|\w*urlaub|\w*ferien|(morgen|tag) zu$|bis (ende|zum)|kostet|jetzt \d+|rabatt|https?
`

export interface News {
  /** The sentences that say how to write. */
  rules: string[]
  /** What customers should know: one for each line of the message. */
  items: string[]
  /** The words that say where and when. Absent unless a post is asked for. */
  order?: string
}

/** "wir am Montag geschlossen haben" becomes "wir haben am Montag geschlossen". */
function asMainClause(clause: string): string {
  return clause.replace(
    /^((?:(?:der|die|das|unsere?) )?\S+) ((?:[^,.]|(?<=\d)[,.])+) (\p{L}+)/u,
    "$1 $3 $2",
  )
}

/** Takes a sentence apart into its news and its order. */
function readSentence(sentence: string): { news: string; order?: string } {
  const [before = "", ...rest] = sentence.split(REQUEST)
  if (rest.length === 0) return { news: sentence }
  const after = rest.join(" ")
  const mark = INTRODUCES_NEWS.exec(after)
  const clause = mark ? after.slice(mark.index + mark[0].length) : ""
  const news = `${before} ${mark?.[0].includes("dass") ? asMainClause(clause) : clause}`
  return { news: news.replace(/^[\s,:]+|[\s,:?!–-]+$/g, ""), order: after.slice(0, mark?.index) }
}

/** What a message tells or asks to be posted. With `isExpected`, any statement counts as news. */
export function readNews(message: string, isExpected = false): News | undefined {
  const typed = plain(message)
  if (isQuestion(message) || FORBIDS.test(typed)) return undefined

  const rules = sentencesOf(message).filter((sentence) => RULE.test(sentence))
  const lines = message.split("\n").map((line) =>
    sentencesOf(line.replace(/^\s*(?:[-*]|\d[.)]) /, ""))
      .filter((sentence) => !RULE.test(sentence))
      .map(readSentence),
  )
  const items = lines
    .map((line) =>
      line
        .map(({ news }) => news)
        .join(" ")
        .trim(),
    )
    .filter(Boolean)
  const orders = lines.flat().flatMap(({ order }) => order ?? [])
  const order = orders.length > 0 ? orders.join(" ") : undefined

  const isAboutDrafts = opensWithOrder(message) && (order === undefined || items.length === 0)
  const isNews = isExpected || order !== undefined || rules.length > 0 || STATES_NEWS.test(typed)
  return isNews && !isAboutDrafts ? { rules, items, order } : undefined
}

const FORBIDDEN =
  /(?:say|saying|use|mention|call \w+|nie|niemals|nicht) (?:the word |das wort )?(.+?)(?: (?:sagen|schreiben|erwähnen|verwenden))?\W*$/i

export function wordsForbiddenBy(rule: string): string[] {
  const listed = RULE.test(rule) && !/always|immer/i.test(rule) && FORBIDDEN.exec(rule)?.[1]
  return listed ? listed.replace(/["„“”]/g, "").split(/, | (?:or|oder|and|und) /) : []
}
