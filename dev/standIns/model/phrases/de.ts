import type { Phrasebook } from "./phrasebook"
import { postsDe } from "./postsDe"

/** The verbs whose polite form isn't their stem with "en". */
const POLITE_VERBS = {
  bist: "sind",
  hast: "haben",
  kannst: "können",
  willst: "wollen",
  musst: "müssen",
  weißt: "wissen",
  siehst: "sehen",
  darfst: "dürfen",
  wirst: "werden",
  magst: "mögen",
}

export const de: Phrasebook = {
  posts: postsDe,
  audience: (people = "Menschen", place) =>
    `${people}${place ? ` in und um ${place}` : ""}, die lieber zu einem kleinen Betrieb gehen, den sie kennen.`,
  tone: "Freundlich, klar und per du",
  hashtag: "KleineBetriebe",
  adviceIntros: [
    "Ein Tipp aus der Praxis ({business}), der beim Thema {subject} gilt und auch sonst.",
    "Aus dem Arbeitsalltag rund ums Thema {subject} ({business}).",
    "Keine Werbung, nur ein Tipp aus der Praxis ({business}).",
    "Eine Erfahrung aus vielen Kundengesprächen ({business}), die überall gilt.",
  ],
  signOffs: [
    "Fragen sind jederzeit willkommen.",
    "Neugierig? Eine kurze Nachricht genügt.",
    "Gern weitersagen!",
    "Bald mehr dazu.",
    "Frag einfach, wenn du mehr wissen willst.",
    "Auf die Kleinigkeiten kommt es an.",
  ],
  invitations: [
    "Dazu gibt es mehr zu sagen, als in einen Beitrag passt. Was möchtest du zuerst wissen?",
    "Das ist schneller erklärt, als viele denken. Frag gern hier oder beim nächsten Mal.",
    "Schon mal darüber nachgedacht? Schick deine Frage, es gibt eine ehrliche Antwort.",
  ],
  news: "Kurz in eigener Sache: {fact}",
  replies: {
    answer: [
      "Danke für deine Frage! {fact} Melde dich gern, wenn du mehr wissen willst.",
      "Gute Frage. {fact} Hoffentlich hilft dir das weiter!",
      "Schön, dass du fragst. {fact} Sag Bescheid, wenn noch etwas offen ist.",
    ],
    willAsk: [
      "Danke für deine Frage! Bevor wir raten, schauen wir lieber nach und melden uns hier.",
      "Gute Frage. Wir klären das und sagen dir hier Bescheid.",
    ],
    apology: [
      "Das tut uns leid, so soll es nicht sein. Schreibst du uns kurz, was genau passiert ist? Dann sehen wir uns das an.",
      "Danke, dass du es uns sagst, und entschuldige bitte. Schick uns gern eine Nachricht mit den Einzelheiten, wir gehen dem nach.",
    ],
    suggestion: [
      "Falls es dir hilft: {fact} Fragen beantworten wir gern.",
      "Das ist unser Fach ({business}). {fact} Frag gern, wenn du mehr wissen willst.",
    ],
  },
  replyReasons: {
    answer: "Die Frage geht direkt an dich, und deine Fakten enthalten eine Antwort.",
    willAsk:
      "Die Frage geht direkt an dich. In deinen Fakten steht die Antwort nicht, also ergänze sie, wenn du kannst.",
    apology:
      "Das ist eine öffentliche Beschwerde. Eine schnelle, ruhige Antwort zeigt, dass du sie ernst nimmst.",
    suggestion: "Hier fragt jemand nach etwas, das du anbietest.",
    none: "Hier gibt es nichts, wobei du helfen könntest.",
  },
  friendly: {
    openers: [
      "Hallo, schön, dass du da bist!",
      "Ein herzliches Hallo!",
      "Hey, schön, dich zu sehen!",
    ],
    closers: [
      "Wir freuen uns auf dich 😊",
      "Hab einen schönen Tag 😊",
      "Du bist immer willkommen 😊",
    ],
  },
  formal: {
    swaps: [
      [/\b(Hallo|Hey|Hi|Ein herzliches Hallo)\b[^.!?]*[.!?]/g, ""],
      [/\bDanke für\b/g, "Vielen Dank für"],
      ...Object.entries(POLITE_VERBS).flatMap(([casual, polite]): [RegExp, string][] => [
        [new RegExp(`\\b${casual} du\\b`, "gi"), `${polite} Sie`],
        [new RegExp(`\\bdu ((?:[^.,:!?]* )?)${casual}\\b`, "gi"), `Sie $1${polite}`],
      ]),
      [/(\p{L}+?)e?st du\b/gu, "$1en Sie"],
      [/\b[Dd]u (\p{Ll}+?)e?st\b/gu, "Sie $1en"],
      [/\bdu ([^.,:!?]* \p{Ll}+?)e?st(?=[.,:!?])/gu, "Sie $1en"],
      [/\b(Meld|Merk|Stell)e? di(?:ch|r)\b/g, "$1en Sie sich"],
      [
        /(?<=^|[.,:!?]\s+|und |oder |dann )(frag|komm|schreib|schau|ruf|sag|schick|probier|bring|nenn|fang|beschreib|such)(?=[ ,])/gi,
        "$1en Sie",
      ],
      [/\bSie di(?:ch|r)\b/g, "Sie sich"],
      [/\bdich\b|(?<=auf |für )euch\b/g, "Sie"],
      [/\bdir\b/g, "Ihnen"],
      [/\b[Dd]ein(e[mnrs]?)?\b/g, "Ihr$1"],
    ],
    tooCasual:
      /\b(?:[Dd]u|euch|[Ee]ue?re?[mnrs]?|ihr|Kommt \p{L}*vorbei|Schaut|Macht nichts|Ab damit|Hab|Dann leite|lies)\b/u,
    closers: [
      "Wir freuen uns auf Ihre Nachricht.",
      "Für Fragen stehen wir Ihnen gern zur Verfügung.",
      "Wir beraten Sie gern.",
    ],
  },
  questions: [
    "Was möchtest du dazu wissen?",
    "Was meinst du?",
    "Welche Erfahrungen hast du gemacht?",
  ],
}
