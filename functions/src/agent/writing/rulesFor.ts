import type { LengthRule } from "@domain/channel"
import type { Project } from "@domain/project"
import { stableId } from "../../runtime/keys"
import type { Taste } from "../learning/taste"
import type { TextRules } from "./checkText"

const LINK_TAG_LENGTH = 8

/** The rules that hold for every draft of a project. */
export function rulesFor(
  project: Project,
  taste: Taste,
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
    vouchers: [name, description, ...(strategy?.facts ?? []), ...ownerWords],
    isUnwantedHashtag: (hashtag) =>
      taste.habits.includes("noHashtags") || taste.unwantedHashtags.includes(hashtag),
  }
}
