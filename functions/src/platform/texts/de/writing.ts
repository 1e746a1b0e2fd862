import type { Texts } from "../en"

export const writing: Texts["writing"] = {
  drafted: (title, channel) => `„${title}“ für ${channel} entworfen`,
  failed: (title) => `Für „${title}“ ist mir heute kein brauchbarer Entwurf gelungen.`,
  rewritten: (channel) => `Einen Entwurf für ${channel} nach deinem Wunsch umgeschrieben`,
  tooLongToRewrite: "Der Text ist zu lang, um ihn umzuschreiben.",
  unchanged: "Der Text ist unverändert.",
  unwritten: "Der Beitrag ist noch nicht geschrieben. Bearbeite ihn oder lass ihn umschreiben.",
}
