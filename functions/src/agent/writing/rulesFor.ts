import type { LengthRule } from "@domain/lengthRule"
import type { Project } from "@domain/project"
import { stableId } from "@functions/platform/hashing"
import type { Preferences } from "../learning/preferences"
import type { TextRules } from "./checkText"

const LINK_TAG_LENGTH = 8

/** The rules that hold for every draft of a project. */
export function rulesFor(
  project: Project,
  preferences: Preferences,
  draft: { id: string; lengthRule: LengthRule; linkTag?: string },
  ownerWords: string[] = [],
): TextRules {
  const { name, description, language, website, strategy } = project
  return {
    businessName: name,
    language,
    website,
    lengthRule: draft.lengthRule,
    linkTag: draft.linkTag ?? stableId(draft.id).slice(0, LINK_TAG_LENGTH),
    trustedSources: [name, description, ...(strategy?.facts ?? []), ...ownerWords],
    isUnwantedHashtag: (hashtag) =>
      preferences.habits.includes("noHashtags") || preferences.unwantedHashtags.includes(hashtag),
  }
}
