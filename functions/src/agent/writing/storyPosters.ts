import { LONGEST_POSTER_WORDS, type Picture, posterLayoutSchema } from "@domain/picture"
import { Refusal } from "@domain/refusal"
import { findUnsupportedClaims } from "@functions/drafts/claims/findUnsupportedClaims"
import { findUnnamedDays } from "@functions/drafts/claims/relativeDays"
import { findDebris } from "@functions/drafts/text/debris"
import { findForbiddenWords } from "@functions/drafts/text/forbiddenWords"
import { proseOf } from "@functions/drafts/text/language"
import { repairText, tidySpaces } from "@functions/drafts/text/repairText"
import { splitSentences } from "@functions/drafts/text/sentences"
import { wordsOf } from "@functions/drafts/text/words"
import { createPoster } from "@functions/pictures/createPoster"
import type { AgentRun } from "../run/AgentRun"
import type { TextRules } from "./checkText"

/** The first wording that fits a poster, and claims only what the sources and the post both say. */
export function posterWordsFor(
  wordings: string[],
  text: string,
  { trustedSources, forbiddenWords = [] }: Pick<TextRules, "trustedSources" | "forbiddenWords">,
): string | undefined {
  return [...wordings, ...splitSentences(text)]
    .map((wording) => tidySpaces(proseOf(repairText(wording))))
    .find(
      (words) =>
        wordsOf(words).length > 0 &&
        words.length <= LONGEST_POSTER_WORDS &&
        !findDebris(words) &&
        [
          ...findUnsupportedClaims(words, trustedSources),
          ...findUnsupportedClaims(words, [text]),
          ...findUnnamedDays(words),
          ...findForbiddenWords(words, forbiddenWords),
        ].length === 0,
    )
}

/** There is none where the account's pictures are used up. The draft then asks the owner for one. */
export async function tryPoster(
  { runtime, uid, project }: AgentRun,
  words: string,
): Promise<Picture | undefined> {
  const layouts = posterLayoutSchema.options
  try {
    return await createPoster(runtime, uid, project, words, layouts[words.length % layouts.length])
  } catch (error) {
    if (error instanceof Refusal) return undefined
    throw error
  }
}
