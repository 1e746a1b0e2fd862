import type { Texts } from "../en"

export const replies: Texts["replies"] = {
  title: (author) => (author ? `Antwort an ${author}` : "Antwort"),
  drafted: (author) => (author ? `Antwort an ${author} entworfen` : "Antwort entworfen"),
  failed: (author, channel) =>
    `${author} hat dich auf ${channel} erwähnt, aber mir ist keine Antwort gelungen. Schau bitte selbst nach.`,
  leftUnread: (count, channel) =>
    `Auf ${channel} habe ich ${count === 1 ? "eine Erwähnung" : `${count} Erwähnungen`} nicht gelesen, weil so viele kamen. Schau bitte selbst nach.`,
  askedFor: "Du hast um eine Antwort darauf gebeten.",
  feedBroken: (channel) =>
    `Den Feed von ${channel} kann ich seit einem Tag nicht lesen. Prüf bitte seine Adresse im Web unter „Kanäle“.`,
}
