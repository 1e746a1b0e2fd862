import type { Translations } from "@domain/values"
import type { Briefing } from "@functions/agent/chat/briefing"
import {
  type Answer,
  type Conversation,
  matchingEntries,
  pickByOrdinal,
  plain,
  words,
} from "./conversation"
import { daysNamedIn } from "./dates"
import { type News, newsIn, readNews } from "./readNews"
import { isQuestion, topicOf } from "./topics"
import { listed, sentences } from "./wording"
import { writeNews } from "./writeNews"

type Project = Briefing["projects"][number]

const WHICH_PROJECT: Translations = {
  de: "Für welches Projekt ist das",
  en: "Which project is that for",
}
const WHAT_NEWS: Translations = {
  de: "Gern. Was soll in dem Beitrag stehen?",
  en: "Gladly. What should the post say?",
}

/** The answer to a message that brings news, or that answers a question about some. */
export function answerNews(chat: Conversation): Answer | undefined {
  const { briefing, message, language } = chat
  const brought = newsSoFar(message, briefing.earlierMessages, briefing.projects)
  if (!brought) return undefined
  const { news, project } = brought
  if (briefing.projects.length === 0) {
    const text = {
      de: "Leg dafür im Web ein Projekt an.",
      en: "Create a project on the web first.",
    }
    return { text: text[language] }
  }
  if (!news.words) return { text: WHAT_NEWS[language] }
  if (!project) {
    const names = briefing.projects.map(({ name }) => name)
    const oneAtATime = { de: "Ich schreibe für eins auf einmal.", en: "I write for one at a time." }
    const question = `${WHICH_PROJECT[language]}: ${listed(names, language, "disjunction")}?`
    return { text: meansSeveral(message) ? `${oneAtATime[language]} ${question}` : question }
  }

  const post = writeNews(news, project.language, briefing)
  if (!post) {
    const [deutsch, german] =
      project.language === "de" ? ["Deutsch", "German"] : ["Englisch", "English"]
    const text = sentences(chat, {
      de: `${project.name} postet auf ${deutsch}, und als geskriptetes Testmodell kann ich das nicht übersetzen. Schreib es mir bitte auf ${deutsch}.`,
      en: `${project.name} posts in ${german}, and as a scripted stand-in I can't translate that. Please tell me in ${german}.`,
    })
    return { text }
  }
  return {
    text: sentences(chat, {
      de: `Hier ist ein Entwurf für ${project.name}. Er geht erst raus, wenn du ihn freigibst.`,
      en: `Here is a draft for ${project.name}. It goes out only once you approve it.`,
    }),
    newsProject: project.id,
    newsTitle: post.title,
    newsText: post.text,
    newsDay: daysNamedIn(news.words, briefing).sort()[0],
  }
}

function meansSeveral(message: string): boolean {
  return words`^(for |fur )?(both|all|beide|alle)`.test(plain(message))
}

/** Follows the stand-in's own questions back to the message that brought the news. */
function newsSoFar(
  message: string,
  [asked, before, ...older]: Briefing["earlierMessages"],
  projects: Project[],
): { news: News; project?: Project } | undefined {
  const wasAsked = (question: Translations): boolean =>
    asked?.from === "you" && Object.values(question).some((text) => asked.text.includes(text))
  const project = namedProject(message, projects)
  const news = readNews(withoutAddress(message, project))
  const isReply = !isQuestion(message) && topicOf(message) !== "thanks"

  if (before && wasAsked(WHAT_NEWS) && (news || isReply)) {
    return { news: newsIn(message), project: project ?? namedProject(before.text, projects) }
  }
  if (before && wasAsked(WHICH_PROJECT) && !news && !isQuestion(message)) {
    const chosen = project ?? pickByOrdinal(message, projects)
    const earlier = newsSoFar(before.text, older, projects)
    const staysOnIt = chosen || meansSeveral(message) || topicOf(message) === "unknown"
    return earlier && staysOnIt ? { news: earlier.news, project: chosen } : undefined
  }
  // "Poste das" asks to publish a draft, not for a new one.
  return news && (news.words || topicOf(message) !== "decide") ? { news, project } : undefined
}

/** "For the bakery: …" says where the news goes, and is no part of it. */
function withoutAddress(message: string, project: Project | undefined): string {
  if (!project) return message
  return message.replace(
    /\b(?:for|für) (?:the |die |das |den )?[\p{L}&' -]{3,40}?(?=[:,]| that| about| über)/iu,
    (address) =>
      matchingEntries(address, [project], ({ name }) => name).length > 0 ? "" : address,
  )
}

function namedProject(message: string, projects: Project[]): Project | undefined {
  const inFull = projects.filter(({ name }) => plain(message).includes(plain(name)))
  const guesses = [projects, inFull, matchingEntries(message, projects, ({ name }) => name)]
  return guesses.find((guess) => guess.length === 1)?.[0]
}
