import type { Language } from "@domain/values"
import { CODE_MINUTES } from "./codes"

export interface Mail {
  subject: string
  paragraphs: string[]
}

const NOT_YOU = {
  de: "Du hast nichts angefordert? Dann kannst du diese E-Mail ignorieren.",
  en: "If you didn't ask for this, you can ignore this e-mail.",
}

export function codeMail(code: string): Record<Language, Mail> {
  return {
    de: {
      subject: `${code} ist dein Nodpost-Code`,
      paragraphs: [
        `Dein Code für Nodpost lautet: ${code}`,
        `Er gilt ${CODE_MINUTES} Minuten und nur einmal. Gib ihn an niemanden weiter.`,
        NOT_YOU.de,
      ],
    },
    en: {
      subject: `${code} is your Nodpost code`,
      paragraphs: [
        `Your code for Nodpost is: ${code}`,
        `It lasts ${CODE_MINUTES} minutes and works once. Don't share it with anyone.`,
        NOT_YOU.en,
      ],
    },
  }
}

export function noAccountMail(accountPage: string): Record<Language, Mail> {
  return {
    de: {
      subject: "Du hast noch kein Nodpost-Konto",
      paragraphs: [
        "Du wolltest dich bei Nodpost anmelden, aber zu dieser Adresse gibt es kein Konto.",
        `Versuch es mit einer anderen Adresse oder erstelle dein Konto im Web:\n${accountPage}`,
        NOT_YOU.de,
      ],
    },
    en: {
      subject: "You have no Nodpost account yet",
      paragraphs: [
        "You tried to sign in to Nodpost, but there is no account for this address.",
        `Try another address, or create your account on the web:\n${accountPage}`,
        NOT_YOU.en,
      ],
    },
  }
}

export function signUpClosedMail(accountPage: string): Record<Language, Mail> {
  return {
    de: {
      subject: "Deine Adresse ist für Nodpost noch nicht freigeschaltet",
      paragraphs: [
        "Mit dieser Adresse kannst du im Moment kein Nodpost-Konto erstellen.",
        `Bitte den Betreiber, sie freizuschalten, und versuch es dann noch einmal:\n${accountPage}`,
        NOT_YOU.de,
      ],
    },
    en: {
      subject: "Nodpost sign-up isn't open to your address yet",
      paragraphs: [
        "You can't create a Nodpost account with this address at the moment.",
        `Ask the operator to admit it, then try again:\n${accountPage}`,
        NOT_YOU.en,
      ],
    },
  }
}
