import type { Texts } from "../en"

export const accounts: Texts["accounts"] = {
  notYou: "Du hast nichts angefordert? Dann kannst du diese E-Mail ignorieren.",
  codeSubject: (code) => `${code} ist dein Nodpost-Code`,
  code: (code) => `Dein Code für Nodpost lautet: ${code}`,
  codeValidity: (minutes) =>
    `Er gilt ${minutes} Minuten und nur einmal. Gib ihn an niemanden weiter.`,
  deletionSubject: (code) => `${code} löscht dein Nodpost-Konto`,
  deletionCode: (code) => `Dieser Code löscht dein Nodpost-Konto: ${code}`,
  deletionEffect:
    "Deine Projekte, Entwürfe, Bilder und Chats sind dann endgültig weg, und freigegebene Beiträge gehen nicht mehr raus. Veröffentlichte Beiträge bleiben auf ihren Kanälen.",
  deletionNotYou: "Wenn du dein Konto behalten willst, gib ihn nirgends ein.",
  noAccountSubject: "Du hast noch kein Nodpost-Konto",
  noAccount: "Du wolltest dich bei Nodpost anmelden, aber zu dieser Adresse gibt es kein Konto.",
  noAccountHint: (link) =>
    `Versuch es mit einer anderen Adresse oder erstelle dein Konto im Web:\n${link}`,
  signUpClosedSubject: "Deine Adresse ist für Nodpost noch nicht freigeschaltet",
  signUpClosed: "Mit dieser Adresse kannst du im Moment kein Nodpost-Konto erstellen.",
  signUpClosedHint: (link) =>
    `Bitte den Betreiber, sie freizuschalten, und versuch es dann noch einmal:\n${link}`,
  needsOwner: {
    failed: (n) =>
      n === 1
        ? "1 Beitrag ließ sich nicht veröffentlichen"
        : `${n} Beiträge ließen sich nicht veröffentlichen`,
    unconfirmed: (n) =>
      n === 1
        ? "1 Beitrag ist vielleicht nicht rausgegangen"
        : `${n} Beiträge sind vielleicht nicht rausgegangen`,
    refusedChannels: (n) =>
      n === 1 ? "1 Kanal muss neu verbunden werden" : `${n} Kanäle müssen neu verbunden werden`,
    byHand: (n) =>
      n === 1
        ? "1 Beitrag ist zum Selbstposten fällig"
        : `${n} Beiträge sind zum Selbstposten fällig`,
    waiting: (n) => (n === 1 ? "1 Entwurf wartet" : `${n} Entwürfe warten`),
  },
  dailySubject: (first) => `Nodpost: ${first}`,
  dailyOpenApp: "Öffne die Nodpost-App, um dich darum zu kümmern.",
  dailyStop: (link) =>
    `Diese Mail bekommst du höchstens einmal am Tag. Hier bestellst du sie ab:\n${link}`,
}
