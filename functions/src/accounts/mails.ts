import { CODE_MINUTES } from "@domain/operations/accounts"
import type { Language } from "@domain/values"
import type { Mail } from "@functions/platform/sendMail"
import { TEXTS } from "@functions/platform/texts"

export function codeMail(language: Language, code: string): Mail {
  const texts = TEXTS[language].accounts
  return {
    subject: texts.codeSubject(code),
    paragraphs: [texts.code(code), texts.codeValidity(CODE_MINUTES), texts.notYou],
  }
}

export function deletionMail(language: Language, code: string): Mail {
  const texts = TEXTS[language].accounts
  return {
    subject: texts.deletionSubject(code),
    paragraphs: [
      texts.deletionCode(code),
      texts.deletionEffect,
      texts.codeValidity(CODE_MINUTES),
      texts.deletionNotYou,
    ],
  }
}

export function noAccountMail(language: Language, accountPage: string): Mail {
  const texts = TEXTS[language].accounts
  return {
    subject: texts.noAccountSubject,
    paragraphs: [texts.noAccount, texts.noAccountHint(accountPage), texts.notYou],
  }
}

export function signUpClosedMail(language: Language, accountPage: string): Mail {
  const texts = TEXTS[language].accounts
  return {
    subject: texts.signUpClosedSubject,
    paragraphs: [texts.signUpClosed, texts.signUpClosedHint(accountPage), texts.notYou],
  }
}
