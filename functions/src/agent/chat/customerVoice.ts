const END = String.raw`(?= ?(?:[.!,]|$))`
const FEW_WORDS = "[^.!?]{0,40}"

/**
 * What customers say to or about a business, and owners don't. A bare "you" or "euch" is not among
 * them, since owners address their customers that way.
 */
const PHRASES = [
  // A verdict
  `(?<!(?:is|are) )(?:highly|would(?:n't)?|definitely|can't|cannot|don't|not) recommend(?:ed)?(?:${END}| (?:them|this|enough|to)\\b)`,
  `never again${END}|(?:won't|will not|definitely) (?:be|be coming|come|go) (?:back|again)${END}`,
  "(?<=^|[.!] )(?:great|lovely|excellent|amazing|friendly|terrible|awful|poor|rude) (?:staff|service|support|place|experience|food|salon|shop|tool|app)",
  `(?<!kommt? |Sie )gerne? wieder${END}|nie wieder${END}`,
  `(?:sehr zu|nicht zu|nur|nicht|absolut|wärmstens) (?:weiter)?empfehlen|empfehlenswert${END}`,
  // A visit or an order
  `(?:I|we) (?:(?:was|were|got) (?:over)?charged|had to wait|waited)|I (?:came|went) (?:in|here|there)`,
  "my (?:order|refund|money back|subscription|last visit)|meine (?:letzte )?Bestellung|mein Geld zurück",
  `war(?:en)? ${FEW_WORDS}bei (?:euch|Ihnen)|bei (?:euch|Ihnen)${FEW_WORDS} (?:gewesen|bestellt|gekauft|gebucht)`,
  `mussten? ${FEW_WORDS}warten|(?:Minuten|Stunden?) ${FEW_WORDS}gewartet`,
  // The business, seen from outside
  "(?:your|their) (?:staff|salon|shop|service|support|prices|food) (?:is|are|was|were)|the (?:staff|owner|service) (?:was|were)",
  "this (?:place|company) (?:is|was|has)|they(?:'re| are| were) closed|they charged?",
  "eu(?:er|re[mnr]?) (?:Salon|Laden|Service|Support|Personal|Preise|Öffnungszeiten|Mitarbeiter(?:in|innen)?)",
  "(?:das Personal|die Bedienung|der Service|die Mitarbeiter(?:in)?) war(?:en)?",
  `(?:habt ihr|ihr habt) ${FEW_WORDS}(?:offen|geöffnet|geschlossen|zu(?=[.!?]|$))`,
]
const CUSTOMER_VOICE = new RegExp(String.raw`\b(?:${PHRASES.join("|")})\b`, "im")

export function speaksAsCustomer(text: string): boolean {
  return CUSTOMER_VOICE.test(text.replaceAll("’", "'"))
}
