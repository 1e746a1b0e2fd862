import type { Texts } from "../en"

export const model: Texts["model"] = {
  faulty: "Das Sprachmodell hat nichts Brauchbares geliefert.",
  crash: "Auf dem Server ist etwas schiefgegangen.",
  down: "Das Sprachmodell ist nicht erreichbar.",
  refused:
    "Das Sprachmodell hat die Anfrage abgelehnt. Wer den Server betreibt, findet den Grund im Protokoll.",
  allowance: (limit) => `Dein Tageskontingent an Modellaufrufen (${limit}) ist aufgebraucht.`,
  notConfigured: (setting) => `Auf dem Server fehlt die Einstellung ${setting}.`,
  willRetry: "Ich versuche es später wieder.",
}
