import type { NewsBrief } from "@functions/agent/prompts/news"
import type { PostAnswer, PostBrief } from "@functions/agent/prompts/post"
import { subjectOf } from "./composeIdeas"
import { factsOf, isPractical, relevance, sentencesOf } from "./facts"
import { speaksForItself } from "./introduction"
import { asSentence, fill, freshPhrase, phrasesIn, shuffled } from "./phrasing"

/** Weighs how well each fact fits the post against how lately readers saw it. */
function factFor(brief: PostBrief, subject: string | undefined, isOwnAngle: boolean): string {
  const { topic = "", title, recentPosts, language } = brief
  const wantsPractical = topic === Object.keys(phrasesIn(language).posts.evergreen)[1]
  const score = (fact: string): number => {
    const seen = recentPosts.findIndex((post) => post.includes(fact.slice(0, 30)))
    const fit = relevance(fact, subject ?? (isOwnAngle ? topic : `${topic} ${title}`))
    const suits = wantsPractical ? isPractical(fact) : speaksForItself(fact) && !isPractical(fact)
    return 2.5 * fit + 5 * Number(suits) + Math.min(seen < 0 ? Infinity : seen, 4)
  }
  return shuffled(factsOf(brief), title).sort((a, b) => score(b) - score(a))[0] ?? ""
}

/** `isRetry` is set when the first text was refused, which for this model means: as a repeat. */
function proseFor(brief: PostBrief, isRetry: boolean): string {
  const { business, title, topic = "", recentPosts } = brief
  const { posts, adviceIntros, signOffs } = phrasesIn(brief.language)
  const subject = subjectOf(topic, brief)
  const seed = `${title} ${isRetry} ${recentPosts.join()}`
  if (brief.place === "community") {
    const advice =
      (isRetry ? undefined : posts.advice.find(([named]) => named === title)) ??
      shuffled(posts.advice, seed)[0]
    const intros = adviceIntros.filter((intro) => intro.includes("{subject}") === Boolean(subject))
    return fill(`${freshPhrase(intros, seed)}\n\n${advice?.[2]}`, { business, subject })
  }
  const angle = [...posts.onSubject, ...Object.values(posts.evergreen).flat()].find(
    ([named]) => !isRetry && fill(named, { business, subject }) === title,
  )
  const fact = factFor(brief, subject, angle !== undefined)
  if (angle) return fill(angle[2], { business, subject, fact })
  return `${asSentence(title)} ${fact} ${freshPhrase(signOffs, seed)}`
}

function within(limit: number, prose: string): string {
  const sentences = sentencesOf(prose)
  if (prose.length <= limit || sentences.length <= 2) return prose
  return within(limit, sentences.slice(0, -1).join(" "))
}

export function composePost(brief: PostBrief, isRetry: boolean): PostAnswer {
  const { hashtags, website, title, topic, maxCharacters } = brief
  let text = within(maxCharacters, proseFor(brief, isRetry))
  if (brief.place === "community") return { text, picture: 0 }

  const fitting = hashtags.filter((hashtag) => relevance(hashtag, `${topic} ${title}`) > 0)
  const tags = [...new Set([...fitting.slice(0, 1), ...hashtags.slice(0, 1)])].map(
    (tag) => `#${tag}`,
  )
  const [link] = text.endsWith("?") ? [] : shuffled([website, ""], title)
  for (const extra of [link, tags.join(" ")]) {
    if (extra && text.length + extra.length < maxCharacters) text += ` ${extra}`
  }
  const picture = brief.pictures.find(({ shows }) => relevance(shows, `${topic} ${title}`) > 0)
  return { text, picture: picture?.number ?? 0 }
}

export function composeNews({ language, business, news }: NewsBrief): { text: string } {
  return { text: fill(phrasesIn(language).news, { business, fact: asSentence(news) }) }
}
