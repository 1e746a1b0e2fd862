import { isStopped } from "@domain/draft"
import { stopMailLink } from "@domain/sitePages"
import type { Language } from "@domain/values"
import type { Runtime } from "@functions/platform/runtime"
import type { Mail } from "@functions/platform/sendMail"
import { TEXTS } from "@functions/platform/texts"
import { stopToken } from "./stopToken"

/** Undefined while nothing needs the owner. It holds only counts, since mail is easily read by others. */
export async function composeDailyMail(
  { store, settings }: Runtime,
  uid: string,
  language: Language,
): Promise<Mail | undefined> {
  const drafts = store.collection(uid, "drafts")
  const [waiting, approved, unpublished, refused] = await Promise.all([
    store
      .query(drafts, { filters: [["status", "==", "waiting"]] })
      .count()
      .get(),
    store.find(uid, "drafts", { filters: [["status", "==", "approved"]] }),
    store.find(uid, "drafts", { filters: [["dismissed", "==", false]] }),
    store.find(uid, "channels", { filters: [["state", "==", "refused"]] }),
  ])
  const texts = TEXTS[language].accounts
  const counts = [
    ["failed", unpublished.filter((draft) => !isStopped(draft)).length],
    ["unconfirmed", approved.filter((draft) => draft.unconfirmedAt).length],
    ["refusedChannels", refused.length],
    ["byHand", approved.filter((draft) => draft.handedOverAt).length],
    ["waiting", waiting.data().count],
  ] as const
  const lines = counts.flatMap(([kind, count]) => (count > 0 ? texts.needsOwner[kind](count) : []))
  if (!lines[0]) return undefined

  const unsubscribeUrl = stopMailLink(
    settings.required("SITE_URL"),
    stopToken(settings, uid),
    language,
  )
  return {
    subject: texts.dailySubject(lines[0]),
    paragraphs: [
      lines.map((line) => `${line}.`).join("\n"),
      texts.dailyOpenApp,
      texts.dailyStop(unsubscribeUrl),
    ],
    unsubscribeUrl,
  }
}
