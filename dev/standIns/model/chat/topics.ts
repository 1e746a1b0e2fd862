import { plain, words } from "./conversation"

const ASKS = words`
  ^(and |so |ok |und |also )?(what\w*|why|how\w*|when|where|which|who|is(?! it possible)|are|do(?! an? )|does|did|any\w*)
  ^(und |also |ok )?(was|warum|wieso|weshalb|wie\w*|wann|wo|woher|welche\w*|wer|gibts?|ist|sind|muss|hast)
  (tell|show|give) (me|us)|(want|like) to know|i wonder|^list|(sag|zeig|gib|erzahl)e? (mir|uns)|mir (sagen|zeigen)
`
const POLITE_REQUEST = words`(can|could|would|will) you|can we|is it possible|please|kannst du|ko?e?nntest du|wurdest du|bitte`

/** In the order in which they are tried. */
const TOPICS = {
  // No briefing holds these, whatever else the question names.
  unknown: words`
    weather|rain|revenue|profit|turnover|invoices?|tax\w*|competit\w+|followers?|likes
    wetter|regne\w*|umsatz|gewinn|rechnung\w*|steuer\w*|konkurren\w+
  `,
  visitors: words`
    visit\w*|traffic|website|clicks|how many people|(come|coming|came) from|find us
    besuch\w*|webseite|homepage|klicks|aufrufe|wie viele leute|woher|finden uns
  `,
  why: words`
    why|reasons?|reasoning|rationale|how come|explain|justify|what made you|the (point|idea|thinking)|what\w*\b.*\bfor(?=\W*$)
    warum|wieso|weshalb|weswegen|wozu|grund|begrundung|erklar\w*|wie kommst du|dahinter|gedacht
    suggest\w*|recommend\w*|ideas?|vorschl\w*|schlae?gst|ideen?
  `,
  recentWork: words`
    what (did|have) you (do|done|been)|what are you (doing|working)|been up to|(whats|anything) new(?! to)|any news|did i miss|what happened
    was hast du\b.*\b(gemacht|getan|erledigt)|was machst du|woran arbeitest|was gibt(s| es) neues|neuigkeiten|passiert
  `,
  plan: words`
    plan\w*|scheduled?|coming|upcoming|next|calendar|(go|goes|going) out|will you post
    (on|about|and|up|ist|und) (tomorrow|morgen)|(morgen|woche) an
    geplant|wochenplan|nae?chste\w*|demnachst|kommende\w*|was kommt|geht\b.*\braus|hast du vor
  `,
  waiting: words`
    a?wait\w*|pending|drafts?|approv\w*|review|queue|outstanding|sign.off|look at|inbox|open|my ok
    piled up|to decide|entscheiden
    warte\w*|offen\w*|entwue?rf\w*|freigab\w*|frei(zu)?geben|ausstehend\w*|steht\b.*\baus|prufen
    anschauen|ansehen|genehmigen|absegnen|mein ok
  `,
  tasks: words`
    tasks?|to.?dos?|(should|must|do|can) i do|needs? (me|my)|from me|(got|anything|left|have|there) for me|you need|my plate|on today
    aufgabe\w*|tun|erledigen|(steht|liegt)\b.*\ban|(soll|muss) ich|brauchst du|was\b.*\bfue?r mich
  `,
  strategy: words`
    strateg\w*|audience|tone|topics?|learn\w*|zielgruppe|tonfall|ton|themen|gelernt
  `,
  week: words`
    week\w*|going|doing|things|stats|statistics|numbers|figures|perform\w*|results?|summar\w*|overview
    status|update|report|recap|catch me up|progress|business|marketing|how did we|on track|any luck|how are (you|we)
    woche\w*|lae?uft\w*|laufen|lief\w*|gelaufen|zahlen|statistik\w*|stand|ue?berblick|ue?bersicht|bilanz|lage
    best|popular|(went|gone) out|published|besten?|rausgegangen|zusammenfassung|ergebnis\w*|geschaft|wie (sieht|steht|stehen|geht|schlagen)\w*
  `,
  thanks: words`
    thanks?|thx|cheers|never mind|^(please )?(dont|do not)|danke\w*|dank|alles klar
    ^(great|perfect|cool|nice|ok|okay|bye|no|super|prima|tschuss|egal|nein)(?=\W*$)
  `,
  greeting: words`
    help|what can you|who are you|hilfe|was kannst du|wer bist du
    hi|hello|hey|good (morning|afternoon|evening)|hallo|moin|servus|guten (morgen|tag|abend)
  `,
}

/** Requests for what only the owner may do, or what is done on the web. */
const ORDERS = {
  setUp: words`
    (change|edit|connect|add|remove|delete|pause|rename|create)\b.*\b(strategy|channel|project|account|tone|password)
    (ander|verbind|losch|pausier|erstell|leg|fug)\w*\b.*\b(strategie|kanal|projekt|konto|ton|passwort)
    (strategie|kanal|projekt|konto|passwort)\b.*\b(andern|verbinden|loschen|pausieren|anlegen)|connect|verbinde
  `,
  decide: words`
    (?<!to )approve|publish|drop|delete|discard|reject|cancel|rewrite|shorten|shorter|reschedule|move|go ahead
    (post|send|ship) (it|them|all|everything|the|this|that|now)|(want|like) (you )?to approve
    gib\b.*\bfrei|freigeben|genehmig\w*|veroe?ffentlich(en?)?|loe?sch\w*|verwirf|verwerfen|verschieb\w*
    schreib\w*\b.*\bum$|umschreiben|kue?rze[nr]?|(poste|schick\w*|sende) (es|das|alles?|sie|ihn|den)
  `,
}

export type Topic = keyof typeof TOPICS | keyof typeof ORDERS

/** Whether a message asks for information, which "can you post that …?" does not. */
export function isQuestion(message: string): boolean {
  const typed = plain(message)
  return ASKS.test(typed) || (typed.endsWith("?") && !POLITE_REQUEST.test(typed))
}

/** Whether a message opens with an order about drafts, as in "approve our new post". */
export function opensWithOrder(message: string): boolean {
  return plain(message).replace(POLITE_REQUEST, "").trim().search(ORDERS.decide) === 0
}

export function topicOf(message: string): Topic {
  const typed = plain(message)
  const asksHow = words`how (do|can) i|wie kann ich|wie \w+e ich`.test(typed)
  const patterns = isQuestion(message) && !asksHow ? TOPICS : { ...ORDERS, ...TOPICS }
  const found = Object.entries(patterns).find(([, pattern]) => pattern.test(typed))
  return (found?.[0] as Topic | undefined) ?? "unknown"
}
