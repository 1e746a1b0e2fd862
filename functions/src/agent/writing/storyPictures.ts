import { type Attachments, LONGEST_ALT, type Picture } from "@domain/picture"
import { DAY_MS, later } from "@domain/utils/days"
import { LANGUAGES } from "@domain/values"
import { rankByRelevance } from "@functions/drafts/claims/rankByRelevance"
import { FUNCTION_WORDS } from "@functions/drafts/text/functionWords"
import { proseOf } from "@functions/drafts/text/language"
import { holdsWords, wordsOf } from "@functions/drafts/text/words"
import { usablePictures } from "@functions/pictures/attachPictures"
import { importWebsitePicture } from "@functions/pictures/importWebsitePicture"
import { clip } from "@functions/platform/text"
import type { AgentRun } from "../run/AgentRun"

const MOST_OFFERED = 12
/** A picture that a post has taken isn't offered again for this long. */
const REST_MS = 21 * DAY_MS

/** One of the library, or one of the website that isn't stored yet. */
export type PictureOffer = Picture | { url: string; alt: string }

/** The pictures that the model may choose from, the most fitting first. */
export async function offerPictures(run: AgentRun, subject: string): Promise<PictureOffer[]> {
  const { runtime, uid, project, memory } = run
  const library = await usablePictures(runtime.store, uid, project.id)
  const offers: PictureOffer[] = [
    ...library.filter(({ usedAt }) => !usedAt || later(usedAt, REST_MS) <= runtime.now()),
    ...memory.pictures.filter(({ url }) => !library.some(({ sourceUrl }) => sourceUrl === url)),
  ]
  const descriptions = [...new Set(offers.map(({ alt }) => alt))].filter(Boolean)
  return rankByRelevance(subject, descriptions)
    .slice(0, MOST_OFFERED)
    .flatMap((description) => offers.find(({ alt }) => alt === description) ?? [])
}

/** Where the model doesn't choose: whether a description has at least half of the title's key words. */
export function showsTitle(description: string, title: string): boolean {
  const keyWords = wordsOf(title).filter((word) =>
    LANGUAGES.every((language) => !FUNCTION_WORDS[language].has(word)),
  )
  const shown = keyWords.filter((word) => holdsWords(description, word))
  return shown.length > 0 && 2 * shown.length >= keyWords.length
}

/** Stores a website's picture. One that turns out unusable isn't offered again until the next reading. */
export async function storeOfferedPicture(
  run: AgentRun,
  offer: PictureOffer,
): Promise<Picture | undefined> {
  if ("id" in offer) return offer
  const picture = await importWebsitePicture(run.runtime, run.uid, run.project.id, offer)
  if (picture) return picture

  const pictures = run.memory.pictures.filter(({ url }) => url !== offer.url)
  await run.commit((batch) => run.updateMemory(batch, { pictures }))
  return undefined
}

/** The owner's pictures, each without a description starting from their words. */
export function describedBy(words: string, { mediaUrls, media }: Attachments): Attachments {
  return {
    mediaUrls,
    media: media.map((one) => ({ ...one, alt: one.alt || clip(proseOf(words), LONGEST_ALT) })),
  }
}
