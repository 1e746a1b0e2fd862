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
import { proposeNotes, proposeStories } from "./proposals"
import { readNews } from "./readNews"
import { isQuestion } from "./topics"
import { listed, sentences } from "./wording"

type Project = Briefing["projects"][number]

const WHICH_PROJECT: Translations = {
  de: "Für welches Projekt ist das",
  en: "Which project is that for",
}
const WHAT_NEWS: Translations = {
  de: "Gern. Was soll in dem Beitrag stehen?",
  en: "Gladly. What should the post say?",
}
const PASTED =
  /(?:review|comment|wrote|reply to|bewertung|rezension|kommentar|schreibt|antworte)[^:\n]*[:\n]\s*\S|[★⭐]/i
const BARE_REVIEW = words`
  (highly|would|not) recommend(ed)?(?! )|never again|waited|was charged|(your|the|rude) staff (is|are|was|were)
  bei euch|habt ihr|gerne? wieder(?! )|nie wieder(?! )|(nur|zu|nicht) empfehlen|gewartet
`
const SAYS_ONLY_WHEN =
  /^(?:poste? (?:this|it|das|es) (?:only |nur )?|only |nur )(?:on|at|am|auf|um|tomorrow|morgen|right away|sofort)\b[^:]*$/i
const NOTHING_NEW = words`^(nothing|nichts|nix|(no|nope|nein)(?=\W*$|,| news))`

/** The news and the order, where the owner gave them in two messages. */
function joinMessages(
  { briefing, message }: Conversation,
  wasAskedWhat: boolean,
): string | undefined {
  const earlier = briefing.earlierMessages.flatMap(({ from, text }) =>
    from === "owner" ? text : [],
  )
  const saysOnlyWhen = (text = ""): boolean => SAYS_ONLY_WHEN.test(text.replace(/\d:\d/, ""))
  if (!saysOnlyWhen(message)) {
    return wasAskedWhat
      ? [message, ...earlier.slice(0, 1).filter(saysOnlyWhen)].join("\n")
      : undefined
  }
  const news = readNews(earlier.find((text) => !saysOnlyWhen(text)) ?? "", true)?.items.join(" ")
  return news ? `${news}\n${message}` : ""
}

function namedProject(message: string, projects: Project[]): Project | undefined {
  const inFull = projects.filter(({ name }) => plain(message).includes(plain(name)))
  const guesses = [projects, inFull, matchingEntries(message, projects, ({ name }) => name)]
  return guesses.find((guess) => guess.length === 1)?.[0]
}

/** The answer to a message that brings news, a rule or a review, or that answers a question about one. */
export function answerNews(chat: Conversation): Answer | undefined {
  const { briefing, message, language } = chat
  const {
    projects,
    photos,
    yourQuestion,
    earlierMessages: [asked, before],
  } = briefing
  const wasAsked = (question: Translations): boolean =>
    asked?.text.includes(question[language]) ?? false

  const namesProject = wasAsked(WHICH_PROJECT) && !readNews(message) && !isQuestion(message)
  const joined = joinMessages(chat, wasAsked(WHAT_NEWS))
  const continues = namesProject || joined !== undefined
  const brought = (namesProject && before ? before.text : (joined ?? message)).replace(
    /^(?:for|für) [^:]{3,40}: /i,
    "",
  )
  const pasted = PASTED.test(brought) || BARE_REVIEW.test(plain(brought))
  const news = pasted
    ? { rules: [], items: [brought] }
    : readNews(brought, continues || Boolean(photos ?? yourQuestion))
  if (!news) return undefined
  const hasNothingNew = yourQuestion && !/\d/.test(yourQuestion) && NOTHING_NEW.test(plain(message))
  if (hasNothingNew || news.items.length + news.rules.length === 0) {
    return {
      text: yourQuestion
        ? sentences(chat, { de: "Danke!", en: "Thank you!" })
        : WHAT_NEWS[language],
    }
  }

  const project =
    namedProject(message, projects) ?? (namesProject ? pickByOrdinal(message, projects) : undefined)
  if (!project) {
    const names = listed(
      projects.map(({ name }) => name),
      language,
      "disjunction",
    )
    const none = {
      de: "Leg dafür im Web ein Projekt an.",
      en: "Create a project on the web first.",
    }
    return { continues, text: names ? `${WHICH_PROJECT[language]}: ${names}?` : none[language] }
  }

  const answer = { continues, pasted, project: project.id }
  if (pasted)
    return {
      ...answer,
      text: sentences(chat, { de: "Ich entwerfe eine Antwort.", en: "I'm drafting a reply." }),
    }

  const isMereYes = words`^(yes|ja)`.test(plain(brought))
  const stories = isMereYes ? [] : proposeStories(news, briefing, project)
  const drafted =
    stories.length > 1
      ? {
          de: `Hier sind meine Entwürfe für ${project.name}. Sie gehen erst raus, wenn du sie freigibst.`,
          en: `Here are the drafts for ${project.name}. They go out only once you approve them.`,
        }
      : {
          de: `Hier ist mein Entwurf für ${project.name}. Er geht erst raus, wenn du ihn freigibst.`,
          en: `Here is a draft for ${project.name}. It goes out only once you approve it.`,
        }
  const text = sentences(
    chat,
    stories.length > 0 ? drafted : { de: "Das merke ich mir.", en: "I'll remember that." },
  )
  return { ...answer, text, stories, notes: proposeNotes(news, briefing) }
}
