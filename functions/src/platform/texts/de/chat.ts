import type { Texts } from "../en"

export const chat: Texts["chat"] = {
  askedFor: (words) => `Du hast darum gebeten: „${words}“`,
  noDraft: {
    whichProject: "Für welches Projekt soll ich das schreiben?",
    noProject: "Dafür brauche ich ein Projekt. Leg zuerst im Web eines an.",
    paused: "Das Projekt pausiert. Setz es im Web fort und sag es mir dann noch einmal.",
    noChannel:
      "Das Projekt hat noch keinen Kanal. Verbinde im Web einen und sag es mir dann noch einmal.",
    unwritable: "Daraus ist mir kein Beitrag gelungen. Sag es mir bitte noch einmal, etwas kürzer.",
  },
  figure: {
    visitors: "Besucher, letzte 7 Tage",
    postsPublished: "Beiträge, letzte 7 Tage",
    repliesSent: "Antworten, letzte 7 Tage",
    pendingApprovals: "Offene Freigaben",
  },
}
