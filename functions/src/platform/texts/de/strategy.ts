import type { Texts } from "../en"

export const strategy: Texts["strategy"] = {
  written: "Strategie entworfen",
  revised: "Strategie überarbeitet",
  reviewTask: "Die vorgeschlagene Strategie lesen",
  websiteUnreadable: "Ich konnte deine Website nicht lesen und arbeite mit deiner Beschreibung.",
  factChanged: (before, after) =>
    `Ein Fakt hat sich geändert: Statt „${before}“ gilt jetzt „${after}“`,
  factAdded: (fact) => `Neuer Fakt: „${fact}“`,
  factRemoved: (fact) => `Gilt nicht mehr, weil sich die Quelle geändert hat: „${fact}“`,
  moreFactsChanged: (count) => `${count} weitere Fakten haben sich geändert.`,
  sourcesDisagree: (described, shown) =>
    `In deiner Beschreibung steht „${described}“, auf deiner Website aber „${shown}“. Bitte korrigiere eins von beiden.`,
  settleFact: (own, stated) => `Was stimmt: „${own}“ oder „${stated}“?`,
}
