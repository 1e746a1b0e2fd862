import type { FactsAnswer, FactsBrief } from "@functions/agent/prompts/facts"
import { isPractical, sentencesOf } from "./facts"
import { lowerCaseWords } from "./reading"

const SMALL_PRINT = /©|privacy|datenschutz|impressum|rights reserved/i

/** A page's whole sentences, and its lines with a price, hours or an address. */
export function composeFacts({ websiteText }: Pick<FactsBrief, "websiteText">): FactsAnswer {
  const facts = sentencesOf(websiteText).filter((line) => {
    const isSentence = line.endsWith(".") && lowerCaseWords(line).length >= 4
    const isEntry = isPractical(line) && /\d/.test(line) && /\p{L}{2}/u.test(line)
    return (isSentence || isEntry) && !SMALL_PRINT.test(line)
  })
  return { facts }
}
