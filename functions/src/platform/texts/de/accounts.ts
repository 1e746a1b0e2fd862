import type { Texts } from "../en"

export const accounts: Texts["accounts"] = {
  notYou: "Du hast nichts angefordert? Dann kannst du diese E-Mail ignorieren.",
  codeSubject: (code) => `${code} ist dein Nodpost-Code`,
  code: (code) => `Dein Code für Nodpost lautet: ${code}`,
  codeValidity: (minutes) =>
    `Er gilt ${minutes} Minuten und nur einmal. Gib ihn an niemanden weiter.`,
  noAccountSubject: "Du hast noch kein Nodpost-Konto",
  noAccount: "Du wolltest dich bei Nodpost anmelden, aber zu dieser Adresse gibt es kein Konto.",
  noAccountHint: (link) =>
    `Versuch es mit einer anderen Adresse oder erstelle dein Konto im Web:\n${link}`,
  signUpClosedSubject: "Deine Adresse ist für Nodpost noch nicht freigeschaltet",
  signUpClosed: "Mit dieser Adresse kannst du im Moment kein Nodpost-Konto erstellen.",
  signUpClosedHint: (link) =>
    `Bitte den Betreiber, sie freizuschalten, und versuch es dann noch einmal:\n${link}`,
}
