import type { Texts } from "../en"

export const figures: Texts["figures"] = {
  updateFailed: "Ich konnte die Zahlen nicht aktualisieren und versuche es weiter.",
}
