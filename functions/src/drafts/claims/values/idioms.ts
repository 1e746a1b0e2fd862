import { LONG_WEEKDAY } from "./calendarWords"
import { LETTER, wholeWords, WORD } from "./pattern"

const FEW =
  "(?:[1-9]|10|two|three|four|five|six|seven|eight|nine|ten|zwei|drei|vier|fünf|sechs|sieben|acht|neun|zehn)"
/** What a post can count about itself. */
const PARTS_OF_A_POST = `(?:tip|trick|reason|way|thing|step|sign|mistake|idea|question|fact|myth|rule|habit|exercise|hack|point|part|word|trend|secret|pose|stretche|recipe|breath)s?|${LETTER}*(?:tipps?|tricks?|gründen?|grund|dingen?|schritt(?:en?)?|anzeichen|fehlern?|ideen?|fragen?|fakten|mythen|regeln?|übung(?:en)?|trends?|rezepten?|atemzüge|irrtümer|handgriffen?)|wegen?|teil|worten?`

/** Words that look like a value and state none. */
export const IDIOMS = [
  ...[
    `${FEW} (?:(?!(?:euro|pound|dollar|year|jahr|day|tag|hour|stund|minut|week|woch|month|monat))${WORD} )?(?:${PARTS_OF_A_POST})(?<!\\b(?:am|pm|uhr) ${WORD})|(?:${PARTS_OF_A_POST}|top) (?:#|nr\\. |no\\. |number |nummer )?${FEW}(?![.,]\\d| ?[%€])(?=[:.)]| [-–]|$)`,
    "(?:no|for|the|these|or|you) two(?= ?[.,!?]| (?:are|of)\\b)|no two|third time lucky|tausend dank|thanks a million|(?:gib|gebt|geben sie)(?: gut)? acht|(?:in|außer) acht(?= (?:nehmen|lassen))|acht ?geben|acht(?= (?:auf|darauf))|für zwei(?= ?[.,!?])|zwei rädern?|two wheels|vier (?:wänden?|pfoten|beinen?)|four (?:walls|paws|legs|legged)",
    `${LETTER}+-free|free-(?!of)${LETTER}+|(?:feel|feels|gluten|sugar|dairy|nut|alcohol|cruelty|plastic|stress|pain|hassle|hands|set|break|you['’]re|you are|are you) free|free (?:of(?! charge)|from|up|time|range|rein|spirit)|nicht umsonst`,
    `(?:happy|hello|lovely|great|good(?! friday)|relaxing|lazy|cosy|cozy|black|cyber|hallo|(?:schön|wunderschön|entspannt|gemütlich|sonnig|erholsam|gut)e[nr]) ${LONG_WEEKDAY}|(?<=#)${LONG_WEEKDAY}|${LONG_WEEKDAY} (?:motivation|mood|vibes|feeling|blues)`,
  ].map(wholeWords),
  // The numbers of a list.
  /^ ?\d\d?[.)](?= (?!jan|feb|mär|apr|mai\b|ju[nl]i|aug|sep|okt|nov|dez|bis))|\d\ufe0f?\u20e3/gim,
]
