import { t } from "i18next"

/** "Approve", "Approve both" or "Approve all 3". */
export function labelFor(action: "approve" | "drop" | "apply", count: number): string {
  return count === 1
    ? t(`draft.${action}`)
    : t(`story.${action}${count === 2 ? "Both" : "All"}`, { count })
}
