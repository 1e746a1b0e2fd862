import type { Texts } from "../en"

export const planning: Texts["planning"] = {
  plannedOne: "Einen weiteren Beitrag eingeplant",
  plannedMany: (count) => `${count} Beiträge eingeplant`,
  nextInTurn: (topic) =>
    `Von den Themen deiner Strategie ist „${topic}“ als Nächstes an der Reihe.`,
  occasion: (name, day) => `${name} ist am ${day}.`,
  closedOn: (day) => `Wir haben am ${day} geschlossen.`,
  stillClosed: "Hast du noch geschlossen? Ich plane nichts, bis du die Notiz beendest",
  back: {
    occasion: (lastDay) =>
      `Wir sind zurück und haben wieder geöffnet, nach einer Pause bis ${lastDay}.`,
    title: "Wir sind zurück",
    reason: "Nach einer Pause soll deine Kundschaft wissen, dass du wieder da bist.",
  },
  article: (title) => `„${title}“ ist neu auf deiner Website.`,
  articleFailed: (title) =>
    `Zu „${title}“ ist mir kein Beitrag gelungen. Schick mir den Link im Chat, dann versuche ich es neu.`,
  ask: {
    newsTask: "Erzähl mir, was es Neues gibt",
    news: "Was gibt es nächste Woche Neues? Ein Produkt, ein Angebot, einen freien Tag?",
    holidayTask: (name) => `${name}: Hast du geöffnet?`,
    holiday: (name, day) => `Am ${day} ist ${name}. Hast du da geöffnet?`,
    photoTask: "Schick mir ein Foto",
    photo: (title) => `Ich plane den Beitrag „${title}“. Hast du ein Foto dafür?`,
  },
}
