import type { Texts } from "../en"

export const publishing: Texts["publishing"] = {
  channelSays: (words) => `Die Begründung: „${words}“`,
  failure: {
    stopped: "Von dir gestoppt",
    didNotArrive: (channel) =>
      `Du hast festgestellt, dass der Beitrag nicht auf ${channel} erschienen ist.`,
    tooLate: (channel) =>
      `Der Beitrag konnte einen ganzen Tag lang nicht an ${channel} gesendet werden und ist vielleicht nicht mehr aktuell.`,
    token: (channel) =>
      `${channel} akzeptiert die Zugangsdaten nicht mehr. Verbinde den Kanal im Web neu.`,
    rejected: (channel) => `${channel} hat den Beitrag abgelehnt.`,
    blocked: (channel) =>
      `Die Adresse von ${channel} ist keine öffentliche https-Adresse mehr. Verbinde den Kanal im Web neu.`,
    channelRemoved: (channel) => `Der Kanal ${channel} wurde entfernt.`,
    accountChanged: (channel) =>
      `${channel} ist inzwischen mit einem anderen Konto verbunden. Dafür gilt deine Freigabe nicht.`,
    pictureChanged: "Ein Bild auf deiner Website hat sich seit dem Entwurf geändert.",
    pictureGone: "Ein Bild lässt sich nicht mehr laden.",
    sourceChanged:
      "Der Beitrag, auf den du antwortest, wurde inzwischen bearbeitet. Lies ihn noch einmal.",
    sourceGone: "Den Beitrag, auf den du antwortest, gibt es nicht mehr.",
    crashed: "Bei Nodpost ist mehrmals ein Fehler aufgetreten. Der Beitrag wurde nicht gesendet.",
  },
}
