import type { PostAnswer, PostBrief } from "@functions/agent/prompts/post"
import { readNews, wordsForbiddenBy } from "./chat/readNews"
import { subjectOf } from "./composeIdeas"
import { composeRewrite } from "./composeRewrite"
import { factsOf, isPractical, relevance, sentencesOf } from "./facts"
import { speaksForItself } from "./introduction"
import { asSentence, fill, freshPhrase, isGerman, phrasesIn, shuffled } from "./phrasing"
import { wishesIn } from "./reading"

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
  // Near a holiday, the usual opening hours may not hold.
  const hasHoliday = (brief.holidays ?? []).length > 0
  const forbidden = brief.ownerRules.flatMap(wordsForbiddenBy)
  const isAllowed = (fact: string): boolean =>
    !forbidden.some((word) => fact.toLowerCase().includes(word.toLowerCase()))
  const facts = factsOf(brief).filter(
    (fact) => isAllowed(fact) && (!hasHoliday || !/open|clos|öffn|schlossen/i.test(fact)),
  )
  const note = (brief.notes ?? [])
    .map((noted) => asSentence(noted.replace(/ \((?:from|until) .*\)$/, "")))
    .find((noted) => !noted.includes("?") && isAllowed(noted))
  if (note && !recentPosts.slice(0, 3).join().includes(note.slice(0, 30))) return note
  return shuffled(facts, title).sort((a, b) => score(b) - score(a))[0] ?? ""
}

/** The server has put a date in the place of "tomorrow", and a date needs its preposition. */
const BARE_DATE =
  /(?<!\b(?:on|until|from|to|by|am|ab|bis|von) )\b(?:[A-Z]\w+(?:day|tag)|Mittwoch),? \d/gi

function newsIn({ news = "", language }: PostBrief): string {
  const told = readNews(news, true)?.items.join(" ") || news
  return asSentence(told.replace(BARE_DATE, `${isGerman(language) ? "am" : "on"} $&`))
}

/** It can't count days, so it leaves out what an article says of today and tomorrow. */
function teaserOf(article: string): string {
  const lasting = sentencesOf(article).filter(
    (one) => !/\b(?:today|tomorrow|heute|morgen)\b/i.test(one),
  )
  return lasting.slice(0, 2).map(asSentence).join(" ")
}

/** `wasRepeat` is set when the first text was refused as too like an earlier post. */
function proseFor(brief: PostBrief, wasRepeat: boolean): string {
  const { business, title, topic = "", recentPosts } = brief
  const { posts, adviceIntros, signOffs, invitations } = phrasesIn(brief.language)
  const subject = subjectOf(topic, brief)
  const seed = `${title} ${wasRepeat} ${recentPosts.join()}`
  if (brief.article) return teaserOf(brief.article)
  if (brief.news) return fill(phrasesIn(brief.language).news, { business, fact: newsIn(brief) })
  if (brief.occasion) return `${brief.occasion} ${freshPhrase(signOffs, seed)}`

  if (brief.place === "community") {
    const advice =
      (wasRepeat ? undefined : posts.advice.find(([named]) => named === title)) ??
      shuffled(posts.advice, seed)[0]
    const intros = adviceIntros.filter((intro) => intro.includes("{subject}") === Boolean(subject))
    return fill(`${freshPhrase(intros, seed)}\n\n${advice?.[2]}`, { business, subject })
  }
  const angle = [...posts.onSubject, ...Object.values(posts.evergreen).flat()].find(
    ([named]) => !wasRepeat && fill(named, { business, subject }) === title,
  )
  const fact = factFor(brief, subject, angle !== undefined)
  if (!angle && !wasRepeat && relevance(fact, title) === 0) {
    return `${asSentence(title)} ${freshPhrase(invitations, seed)}`
  }
  if (!angle) return `${asSentence(title)} ${fact} ${freshPhrase(signOffs, seed)}`
  const canSpareFact = subject && recentPosts[0]?.includes(fact) && angle[2].endsWith(". {fact}")
  return fill(angle[2], { business, subject, fact: canSpareFact ? "" : fact })
}

function within(limit: number, prose: string): string {
  const sentences = sentencesOf(prose)
  if (prose.length <= limit || sentences.length <= 2) return prose
  return within(limit, sentences.slice(0, -1).join(" "))
}

function withLinkAndHashtags(prose: string, brief: PostBrief): string {
  const { hashtags, website, title, topic, maxCharacters } = brief
  let text = prose
  const fitting = hashtags.filter((hashtag) => relevance(hashtag, `${topic} ${title}`) > 0)
  const tags = [...new Set([...fitting.slice(0, 1), ...hashtags.slice(0, 1)])].map(
    (tag) => `#${tag}`,
  )
  const [link] = text.endsWith("?") ? [] : shuffled([website, ""], title)
  for (const extra of [link, tags.join(" ")]) {
    if (extra && text.length + extra.length < maxCharacters) text += `\n\n${extra}`
  }
  return text
}

export function composePost(brief: PostBrief, wasRepeat: boolean): PostAnswer {
  const { title, topic, ownerRules } = brief
  const prose = within(brief.maxCharacters, proseFor(brief, wasRepeat))
  const plain = brief.place === "community" ? prose : withLinkAndHashtags(prose, brief)
  const text =
    wishesIn(ownerRules.join(" ")).length > 0
      ? composeRewrite({ ...brief, text: plain, wish: ownerRules.join(" ") }).text
      : plain
  const picture = brief.pictures.find(({ shows }) => relevance(shows, `${topic} ${title}`) > 0)
  return {
    text,
    picture: picture?.number ?? 0,
    poster: brief.news && !brief.article ? newsIn(brief) : title,
  }
}
