import type { Texts } from "../en"

export const drafts: Texts["drafts"] = {
  // Without an article, so that a name fits every grammatical case.
  name: {
    reply: (author) => (author ? `Antwort an ${author}` : "Antwort"),
    titled: (title) => `„${title}“`,
    untitled: "Beitrag",
  },
  event: {
    review: (name) => `${name} prüfen`,
    postByHand: (name, channel) => `${name} auf ${channel} posten`,
    failed: (name, channel) => `Nicht auf ${channel} veröffentlicht: ${name}`,
    unconfirmed: (name, channel) => `Ist es erschienen? Auf ${channel} nachsehen: ${name}`,
    postOrLetGo: (name, channel) => `${name} noch auf ${channel} posten oder sein lassen?`,
    inDoubt: (name) => `${name} vor dem Erscheinen noch einmal prüfen`,
    published: (name, channel) => `${name} auf ${channel} veröffentlicht`,
    delayed: (name, channel) =>
      `${name} konnte noch nicht an ${channel} gesendet werden. Ich versuche es weiter.`,
  },
}
