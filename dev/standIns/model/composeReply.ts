import type { ReplyAnswer, ReplyBrief } from "@functions/agent/prompts/reply"
import { factsOf, factThatAnswers, statementsIn } from "./facts"
import { placeIn } from "./offerings"
import type { Phrasebook } from "./phrases/phrasebook"
import { fill, freshPhrase, phrasesIn } from "./phrasing"
import { dropWords, seemsAnnoyed, seemsToAsk } from "./reading"

const PRAISE = /thank|love|great|delicious|best|danke|lecker|super|toll|klasse/i

function kindOfReply(
  { foundBy, strangersPost }: ReplyBrief,
  fact?: string,
): keyof Phrasebook["replyReasons"] {
  if (foundBy === "hashtag") return fact ? "suggestion" : "none"
  if (seemsAnnoyed(strangersPost)) return "apology"
  if (PRAISE.test(strangersPost) && !seemsToAsk(strangersPost)) return "none"
  return fact ? "answer" : "willAsk"
}

export function composeReply(brief: ReplyBrief): ReplyAnswer {
  const { business, description, strangersPost } = brief
  // Living in the same town is no reason to answer.
  const asked = dropWords(strangersPost, "@", "#", "http").replaceAll(
    placeIn(description) ?? business,
    "",
  )
  const fact = factThatAnswers(asked, [...factsOf(brief), ...statementsIn(description)])
  // It can't translate, so a fact serves only in its own language.
  const kind = kindOfReply(brief, brief.language === brief.ownerLanguage ? fact : undefined)
  const reason = phrasesIn(brief.ownerLanguage).replyReasons[kind]
  if (kind === "none") return { reason, canHelp: false, text: "" }
  const template = freshPhrase(phrasesIn(brief.language).replies[kind], strangersPost)
  return { reason, canHelp: true, text: fill(template, { business, fact }) }
}
