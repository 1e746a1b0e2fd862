import type { Texts } from "../en"

export const planning: Texts["planning"] = {
  plannedOne: "Einen weiteren Beitrag eingeplant",
  plannedMany: (count) => `${count} Beiträge eingeplant`,
  nextInTurn: (topic) =>
    `Von den Themen deiner Strategie ist „${topic}“ als Nächstes an der Reihe.`,
}
