import { unparse } from "papaparse"
import { isStopped } from "@domain/draft"
import { clockIn, dayIn } from "@domain/utils/days"
import type { Language } from "@domain/values"
import { de } from "../i18n/de"
import { en } from "../i18n/en"
import { type ExportedRows, pictureFile } from "./exportedRows"

/** Excel takes a file for UTF-8 only if it begins with this. */
const BYTE_ORDER_MARK = "\ufeff"
/** Where the comma marks decimals, spreadsheets split at semicolons. */
const DELIMITERS: Record<Language, string> = { de: ";", en: "," }
/** Papa Parse's own pattern misses a text of several lines, leading space and full-width signs. */
const STARTS_A_FORMULA = /^[\t\r]|^\s*[=+\-@＝＋－＠]/

/** Every draft and post, oldest first, with its time in its project's zone. */
export function postsCsv({ drafts, projects }: ExportedRows, language: Language): string {
  const { columns, kinds, statuses } = { de, en }[language].export
  const rows = drafts
    .map((draft) => ({ ...draft, at: draft.postedAt ?? draft.scheduledAt ?? draft.updatedAt }))
    .sort((a, b) => a.at.localeCompare(b.at))
    .map((draft) => {
      const { name, timeZone = "UTC" } = projects.find(({ id }) => id === draft.projectId) ?? {}
      const pictures = draft.mediaUrls.map((url, index) => {
        const id = draft.media[index]?.pictureId
        return id ? pictureFile(id) : url
      })
      return {
        [columns.time]: `${dayIn(draft.at, timeZone)} ${clockIn(draft.at, timeZone)}`,
        [columns.project]: name,
        [columns.channel]: draft.channel,
        [columns.kind]: kinds[draft.kind],
        [columns.status]: statuses[isStopped(draft) ? "stopped" : draft.status],
        [columns.text]: draft.text,
        [columns.pictures]: pictures.join(" "),
        [columns.link]: draft.postUrl,
        [columns.reactions]: draft.reactions,
      }
    })
  const options = {
    delimiter: DELIMITERS[language],
    quotes: true,
    escapeFormulae: STARTS_A_FORMULA,
  }
  return BYTE_ORDER_MARK + unparse({ fields: Object.values(columns), data: rows }, options)
}
