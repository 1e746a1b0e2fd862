import { carryEditOver } from "@domain/fitText"
import { postLength } from "@domain/postLength"
import { withoutHashtags } from "@functions/drafts/text/hashtags"
import { tidySpaces } from "@functions/drafts/text/repairText"
import { kindsOfWish } from "../learning/wishes"
import type { AgentRun } from "../run/AgentRun"
import { askWithRetry } from "../run/askWithRetry"
import type { Knowledge } from "./knowledge"
import { type Rewritable, rewriteRequest } from "./rewriteRequest"

/**
 * Rewrites the first draft in one call, and carries the change over to its siblings. Returns them
 * with their new texts, or undefined if the model gave nothing usable.
 */
export async function rewriteTexts(
  run: AgentRun,
  knowledge: Knowledge,
  [first, ...siblings]: Rewritable[],
  wish: string,
  deadline?: Date,
): Promise<Rewritable[] | undefined> {
  if (!first) return []
  const { question, check } = rewriteRequest(knowledge, first, wish, run.runtime.now())
  const written = await askWithRetry(run, question, check, { deadline })
  if (!written) return undefined

  const dropsHashtags = kindsOfWish(wish).includes("noHashtags")
  const carried = siblings.map((sibling) => {
    const text = carryEditOver(first.text, written.text, sibling)
    return { ...sibling, text: dropsHashtags ? tidySpaces(withoutHashtags(text)) : text }
  })
  return [{ ...first, text: written.text }, ...carried]
}

/** Asks again only for the texts that their channel won't take. If that fails, they stay as they are. */
export async function shortenWhereTooLong(
  run: AgentRun,
  knowledge: Knowledge,
  drafts: Rewritable[],
  deadline?: Date,
): Promise<Rewritable[]> {
  const excess = ({ text, lengthRule }: Rewritable): number =>
    postLength(text, lengthRule) - lengthRule.limit
  const tooLong = drafts.filter((draft) => excess(draft) > 0).sort((a, b) => excess(b) - excess(a))
  const shortened = await rewriteTexts(run, knowledge, tooLong, "shorter", deadline)
  return drafts.map((draft) => shortened?.find(({ id }) => id === draft.id) ?? draft)
}
