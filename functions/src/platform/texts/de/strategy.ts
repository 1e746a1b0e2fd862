import type { Texts } from "../en"

export const strategy: Texts["strategy"] = {
  written: "Strategie entworfen",
  revised: "Strategie überarbeitet",
  reviewTask: "Die vorgeschlagene Strategie lesen",
  websiteUnreadable: "Ich konnte deine Website nicht lesen und arbeite mit deiner Beschreibung.",
}
