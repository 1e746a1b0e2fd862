import type { RewriteBrief } from "@functions/agent/prompts/rewrite"
import { factsOf, factThatAnswers, relevance, sentencesOf } from "./facts"
import { asSentence, capitalised, freshPhrase, phrasesIn } from "./phrasing"
import { dropWords, singleSpaced, type Wish, wishesIn } from "./reading"

/** A reply's leading mentions, the sentences, and the links and hashtags that trail them. */
const PARTS = /^((?:@\S+\s+)*)([\s\S]*?)((?:(?<!:)\s+(?:#|https?:)\S+)*)$/
const EMOJI = /\s?\p{Extended_Pictographic}\ufe0f?/gu
const RUNS_ON = /(?<=\?[“”]?)\n|\n(?=(?:Or|But|Oder|Aber|They|Selten)\b)/g
const DICTATED =
  /^(?:please |bitte )?(?:(?:mention|say|add|write) that|(?:add|erwähne|ergänze|schreibe?)\s?:)\s*(.+)/i

type Change = (prose: string, brief: RewriteBrief) => string

/** A question and its answer stand or fall together, as do a sentence and its "Or…" or "But…". */
function thoughtsIn(prose: string): string[] {
  const sentences = sentencesOf(prose)
  const thoughts = sentences.join("\n").replace(RUNS_ON, " ").split("\n")
  return thoughts.length > 1 ? thoughts : sentences
}

/** Drops what says least about the business, or else the end of the only sentence. */
const shorter: Change = (prose, brief) => {
  const sentences = thoughtsIn(prose)
  if (sentences.length < 2) {
    const clause = prose.replace(
      /(?:[,;:]| [–-]| (?:and|und|so|for|für|with|mit|every|in)) (?!.*[,;]).*$/,
      "",
    )
    return asSentence(clause === prose ? prose.replace(/\s+\S+$/, "") : clause)
  }
  const known = [brief.description, ...brief.facts].join(" ")
  const weight = (sentence: string): number =>
    relevance(known, sentence) + 3 * Number(/\d/.test(sentence))
  const least = sentences.reduce((lightest, next) =>
    weight(next) <= weight(lightest) ? next : lightest,
  )
  const rest = sentences.filter((_, at) => at !== sentences.lastIndexOf(least))
  const text = rest.join(" ")
  return text.length > brief.maxCharacters && rest.length > 2 ? shorter(text, brief) : text
}

/** Adds what the wish dictates or asks about, or else ends on another note. */
const otherwise: Change = (prose, brief) => {
  const { wish, language } = brief
  if (/emoji/i.test(wish)) return prose.match(EMOJI) ? prose.replace(EMOJI, "") : `${prose} ✨`
  const { signOffs } = phrasesIn(language)
  const unsaid = factsOf(brief).filter((fact) => !prose.includes(fact))
  const added =
    wish.match(DICTATED)?.[1] ?? factThatAnswers(wish, unsaid) ?? freshPhrase(signOffs, prose)
  return `${signOffs.reduce((rest, signOff) => rest.replace(signOff, ""), prose)} ${asSentence(added)}`
}

const CHANGES: Record<Wish, Change> = {
  shorter,
  longer: (prose, brief) =>
    `${prose} ${factsOf(brief).find((fact) => !prose.includes(fact)) ?? ""}`,
  friendlier(prose, { language }) {
    const { openers, closers } = phrasesIn(language).friendly
    const bare = [...openers, ...closers].reduce((rest, phrase) => rest.replace(phrase, ""), prose)
    const greeting = /^\s*(?:hello|hallo|hi|hey|thank|danke)/i.test(bare)
      ? ""
      : freshPhrase(openers, prose)
    return `${greeting} ${bare} ${freshPhrase(closers, prose)}`
  },
  formal(prose, { language }) {
    const { swaps, tooCasual, closers } = phrasesIn(language).formal
    const swapped = swaps.reduce((text, [casual, polite]) => text.replace(casual, polite), prose)
    const kept = sentencesOf(swapped.replace(EMOJI, "").replace(/!+/g, "."))
      .filter((sentence) => !tooCasual.test(sentence) && !closers.includes(sentence))
      .map((sentence) => asSentence(sentence).replace(/(?<=\p{L}{4}[.?] )\p{Ll}/gu, capitalised))
    return [...kept, freshPhrase(closers, prose)].join(" ")
  },
  noHashtags: (prose) => dropWords(prose, "#"),
  question: (prose, { language }) =>
    `${prose}\n\n${freshPhrase(phrasesIn(language).questions, prose)}`,
}

export function composeRewrite(brief: RewriteBrief): { text: string } {
  const wished = wishesIn(brief.wish)
  const [, mentions = "", original = "", trailing = ""] = brief.text.trim().match(PARTS) ?? []
  const tail = wished.includes("noHashtags") ? dropWords(trailing, "#") : trailing

  const rewritten = (source: string, changes: Change[]): string => {
    const text = singleSpaced(
      mentions + changes.reduce((prose, change) => change(prose, brief), source) + tail,
    )
    const overflows = text.length > Math.max(brief.maxCharacters, brief.text.length)
    return overflows && sentencesOf(source).length > 1
      ? rewritten(shorter(source, brief), changes)
      : text
  }
  const text = rewritten(
    original,
    wished.map((kind) => CHANGES[kind]),
  )
  return { text: text === singleSpaced(brief.text) ? rewritten(original, [otherwise]) : text }
}
