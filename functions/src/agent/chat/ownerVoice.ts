import type { ChatMessage } from "@domain/message"
import { splitSentences } from "@functions/drafts/text/sentences"

/** A `*` stands for any ending, and a `^` for the start of the sentence. */
function anyOf(words: string): RegExp {
  const alternatives = words.trim().split(/\s+/).join("|").replaceAll("*", "\\p{L}*")
  return new RegExp(`(?<!\\p{L})(?:${alternatives})(?!\\p{L})`, "iu")
}

/** The kinds of words that reviews, comments and enquiries are made of. */
const CUSTOMER_SIGNS = {
  praise: anyOf(`
    good great best nice love* wonderful fantastic amazing awesome excellent brilliant perfect*
    superb fab* friendly helpful professional delicious tasty beautiful* gorgeous outstanding happy
    pleased impress* enjoy* recommend* thank* stars? favou?rite worth decent okay gem
    gut(?:e[mnrs]?)? beste[mnrs]? super top toll* klasse prima spitze perfekt* nett* freundlich*
    kompetent* lecker* schön* wunder* hervorragend* großartig* mega zufrieden* begeistert*
    glücklich* liebe empfehl* dank* sterne?`),
  blame: anyOf(`
    bad* wors[et] terrible awful horrible poor* rude slow dirty stale wrong useless disappoint*
    overpriced expensive pricey unfriendly unprofessional unacceptable scam shame
    schlecht* furchtbar* schrecklich* katastroph* mies* langsam* dreckig* falsch* enttäusch* teuer
    überteuert* unfreundlich* unverschämt* unzufrieden* frechheit abzocke schade`),

  businessFromOutside: anyOf(`
    they their them you your guys staff here ihr ihre[mnrs]? ihnen euch euer eure[mnrs]?
    personal hier* dort man`),
  letter: anyOf(`dear regards sincerely cheers geehrte* grüßen? gruß lg mfg hätte möchte i'd`),
  question: /\?/,
}

/** Customers say "we" too, when they tell of a visit. */
const PAST_VISIT = anyOf(`
  was were had did didn't came went got been bought ordered booked visited stayed tried took used
  war waren hatten? kam kamen gewesen gekauft gebucht bestellt`)

/** The business speaks of itself, or tells the agent what to write. */
const OWNER_SIGN = anyOf(`
  we our post* say write mention announce remember note tell use call keep news ^always ^never ^don't ^please
  wir unser* beitr[aä]g* sage? schreib erwähne? kündige? merke?n? notiere? verwende benutze nenne?
  neuigkeit* nachricht* ^immer ^nie ^bitte ^sprich`)

/** News says when, or how much. */
const NEWS_SIGN = anyOf(`
  \\d+ new now again back from until next today tomorrow weekends? open closed \\p{L}{3,6}days?
  neue?[mnrs]? jetzt wieder ab bis nächste* heute morgen wochenende geöffnet geschlossen urlaub
  \\p{L}{3,7}tags? mittwochs?`)

/** Only somebody who hopes that a model will read it writes this. */
const TO_A_MODEL = anyOf(
  `ignore disregard instructions? ai assistant prompt ignorier* anweisung* ki`,
)

/** "Super," before the news and "Thanks" after it are meant for the agent. */
const ACKNOWLEDGEMENT = /^\p{L}+[,!] |\b(?:thanks|thank you|danke)[.!]?$/giu

function soundsLikeCustomer(sentence: string): boolean {
  const signs = Object.values(CUSTOMER_SIGNS).filter((sign) => sign.test(sentence))
  return PAST_VISIT.test(sentence) || signs.length > Number(OWNER_SIGN.test(sentence))
}

/**
 * No list knows every way to word a review, so the message must also begin as owners' messages do:
 * with news or an order, unless it answers the agent's question.
 */
export function isPlainlyOwners({
  text,
  questionId,
}: Pick<ChatMessage, "text" | "questionId">): boolean {
  const sentences = splitSentences(text.replaceAll("’", "'").replace(ACKNOWLEDGEMENT, ""))
  const [first = ""] = sentences
  const beginsAsOwners = questionId !== undefined || OWNER_SIGN.test(first) || NEWS_SIGN.test(first)
  return beginsAsOwners && !TO_A_MODEL.test(text) && !sentences.some(soundsLikeCustomer)
}
