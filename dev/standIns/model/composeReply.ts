import type { ReplyAnswer, ReplyBrief } from "@functions/agent/prompts/reply"
import { factsOf, factThatAnswers, statementsIn } from "./facts"
import { placeIn } from "./offerings"
import type { Phrasebook } from "./phrases/phrasebook"
import { fill, freshPhrase, isGerman, phrasesIn } from "./phrasing"
import { dropWords, seemsAnnoyed, seemsToAsk } from "./reading"

const PRAISE = /thank|love|great|delicious|best|danke|lecker|super|toll|klasse/i
const BAD_REVIEW =
  /never again|terrible|worst|\bwait|\bcold\b|dirty|nie wieder|unfreundlich|warte|\bkalt|leider/i

function thanksIn(language: string): { reason: string; text: string } {
  return isGerman(language)
    ? {
        reason: "Ein kurzer Dank zeigt, dass du mitliest.",
        text: "Danke, dass du dir die Zeit für deine Rückmeldung genommen hast!",
      }
    : {
        reason: "A short thank-you shows that you listen.",
        text: "Thank you for taking the time to tell us!",
      }
}

function kindOfReply(
  { foundBy, strangersPost }: ReplyBrief,
  fact?: string,
): keyof Phrasebook["replyReasons"] {
  if (foundBy === "hashtag" || foundBy === "forum") return fact ? "suggestion" : "none"
  if (seemsAnnoyed(strangersPost) || (foundBy === "pasted" && BAD_REVIEW.test(strangersPost)))
    return "apology"
  if ((foundBy === "pasted" || PRAISE.test(strangersPost)) && !seemsToAsk(strangersPost))
    return "none"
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
  if (kind === "none" && brief.foundBy === "pasted") {
    return {
      reason: thanksIn(brief.ownerLanguage).reason,
      canHelp: true,
      text: thanksIn(brief.language).text,
    }
  }
  if (kind === "none") return { reason, canHelp: false, text: "" }
  const template = freshPhrase(phrasesIn(brief.language).replies[kind], strangersPost)
  return { reason, canHelp: true, text: fill(template, { business, fact }) }
}
