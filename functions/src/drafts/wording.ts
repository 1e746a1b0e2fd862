import type { Draft } from "@domain/draft"
import type { Translations } from "@domain/values"

/** What tasks and the feed call a draft. The German has no article, so that it fits every case. */
function nameOf({ sourcePost, title }: Draft): Translations {
  if (sourcePost) {
    return { de: `Antwort an ${sourcePost.author}`, en: `the reply to ${sourcePost.author}` }
  }
  return title ? { de: `„${title}“`, en: `“${title}”` } : { de: "Beitrag", en: "the post" }
}

const LINES = {
  review: ({ de, en }) => ({ de: `${de} prüfen`, en: `Review ${en}` }),
  postByHand: ({ de, en }, channel) => ({
    de: `${de} auf ${channel} posten`,
    en: `Post ${en} on ${channel}`,
  }),
  failed: ({ de, en }, channel) => ({
    de: `Nicht auf ${channel} veröffentlicht: ${de}`,
    en: `Not published on ${channel}: ${en}`,
  }),
  unconfirmed: ({ de, en }, channel) => ({
    de: `Auf ${channel} nachsehen: ${de}`,
    en: `Check ${channel} for ${en}`,
  }),
  published: ({ de, en }, channel) => ({
    de: `${de} auf ${channel} veröffentlicht`,
    en: `Published ${en} on ${channel}`,
  }),
  delayed: ({ de, en }, channel) => ({
    de: `${de} konnte noch nicht an ${channel} gesendet werden. Ich versuche es weiter.`,
    en: `Couldn't send ${en} to ${channel} yet. I'll keep trying.`,
  }),
} satisfies Record<string, (name: Translations, channel: string) => Translations>

/** A task's title or a line of the feed about this draft. */
export function lineAbout(draft: Draft, line: keyof typeof LINES): Translations {
  return LINES[line](nameOf(draft), draft.channel)
}
