import type { LengthRule } from "@domain/lengthRule"
import { sourcesOn } from "@functions/drafts/flags/sources"
import { findForbiddenWords, isForbiddenHashtag } from "@functions/drafts/text/forbiddenWords"
import { linkTagFor } from "@functions/platform/hashing"
import type { TextRules } from "./checkText"
import { faultInHolidayHours } from "./holidayHours"
import { forbiddenWordsOn, type Knowledge } from "./knowledge"

/** The rules that hold for every text of a project that goes out on that day. */
export function textRulesOn(
  knowledge: Knowledge,
  day: string,
  draft: { id: string; lengthRule: LengthRule; linkTag?: string },
  ownerWords: string[] = [],
): TextRules {
  const { project, notes, preferences } = knowledge
  const trustedSources = [...ownerWords, ...sourcesOn(project, notes, day)]
  const said = ownerWords.join("\n")
  // The owner may break their own rule.
  const forbiddenWords = forbiddenWordsOn(knowledge, day).filter(
    (word) => findForbiddenWords(said, [word]).length === 0,
  )
  return {
    businessName: project.name,
    language: project.language,
    website: project.website,
    lengthRule: draft.lengthRule,
    linkTag: draft.linkTag ?? linkTagFor(draft.id),
    trustedSources,
    forbiddenWords,
    isUnwantedHashtag: (hashtag) =>
      preferences.habits.includes("noHashtags") ||
      preferences.unwantedHashtags.includes(hashtag) ||
      isForbiddenHashtag(hashtag, forbiddenWords),
    findFault: (text) => faultInHolidayHours(text, knowledge, day, ownerWords),
  }
}
