import { isOnWebsite } from "@domain/linkTag"
import { type Attachments, attachmentsOf, type Picture } from "@domain/picture"
import { placeRules } from "@domain/place"
import { channelFields } from "@functions/drafts/channelFields"
import { sourcesOn } from "@functions/drafts/flags/sources"
import { replaceLinks } from "@functions/drafts/text/links"
import { importWebsitePicture } from "@functions/pictures/importWebsitePicture"
import { linkTagFor } from "@functions/platform/hashing"
import type { History } from "../learning/history"
import type { AgentRun } from "../run/AgentRun"
import { askWithRetry } from "../run/askWithRetry"
import { type Article, readArticle } from "../website/readArticle"
import { supportIn } from "./articleSupport"
import { forbiddenWordsOn, type Knowledge } from "./knowledge"
import { shortenWhereTooLong } from "./rewriteTexts"
import { dayOfStory, newsSources, type StoryOrder } from "./storyOrder"
import { offerPictures, type PictureOffer, showsTitle, storeOfferedPicture } from "./storyPictures"
import { posterWordsFor, tryPoster } from "./storyPosters"
import { storyRequest, textFor } from "./storyRequest"

export interface WrittenStory {
  /** By the targets' ids. */
  texts: Map<string, string>
  attachments: Attachments
  /** What supports its claims besides the facts and the notes. */
  sources: string[]
}

export interface WritingOptions {
  history?: History
  /** When the owner stops waiting. */
  deadline?: Date
}

/** The first page of the owner's website that their words link to. */
async function readLinkedPage(
  { runtime, project: { website } }: AgentRun,
  words: string,
): Promise<Article | undefined> {
  const links: URL[] = []
  replaceLinks(words, (link, url) => {
    if (website && isOnWebsite(url, website)) links.push(url)
    return link
  })
  return links[0] && readArticle(runtime, links[0].href)
}

async function pictureFor(
  run: AgentRun,
  { article, targets }: StoryOrder,
  chosen: PictureOffer | undefined,
  posterWords: () => string | undefined,
): Promise<Picture | undefined> {
  const { runtime, uid, project } = run
  const picture =
    (article?.picture &&
      (await importWebsitePicture(runtime, uid, project.id, {
        ...article.picture,
        inLibrary: false,
      }))) ??
    (chosen && (await storeOfferedPicture(run, chosen)))
  if (picture || !targets.some(({ channel }) => placeRules(channel).needsPicture)) return picture

  const words = posterWords()
  return words ? tryPoster(run, words) : undefined
}

/** Writes a story's text for each channel, and finds its picture. Undefined after two faulty answers. */
export async function writeStory(
  run: AgentRun,
  knowledge: Knowledge,
  given: StoryOrder,
  { history, deadline }: WritingOptions = {},
): Promise<WrittenStory | undefined> {
  const { project } = knowledge
  const now = run.runtime.now()
  const linked = given.news && (await readLinkedPage(run, given.news.words))
  // A text that was proposed before the page was read knows nothing of it.
  const order = linked ? { ...given, article: linked, proposed: undefined } : given
  const { title, topic, targets, article, proposed, attachments = attachmentsOf([]) } = order

  const choosesPicture =
    attachments.media.length === 0 && targets.some(({ channel }) => channel.audience === "social")
  const offers = choosesPicture
    ? await offerPictures(run, [title, topic, order.news?.words].join(" "))
    : []
  const material = {
    drafts: [],
    wishes: [],
    ...history,
    pictures: offers.map(({ alt }) => alt),
    now,
  }
  const { question, check } = storyRequest(knowledge, order, material)
  const answer = await askWithRetry(run, question, check, {
    firstAnswer: proposed && {
      ...proposed,
      picture: offers.findIndex(({ alt }) => showsTitle(alt, title)) + 1,
    },
    deadline,
  })
  if (!answer) return undefined

  const day = dayOfStory(order, project, now)
  const sources = [
    newsSources(order, project),
    order.occasion ?? [],
    article ? supportIn(article, answer.text, day, project.language) : [],
  ].flat()
  const fitted = targets.map((target) => ({
    ...target,
    ...channelFields(target.channel, {}),
    text: textFor(answer.text, target),
    linkTag: linkTagFor(target.id),
    sources,
  }))
  const texts = new Map(
    (await shortenWhereTooLong(run, knowledge, fitted, deadline)).map(({ id, text }) => [id, text]),
  )
  if (attachments.media.length > 0) return { texts, sources, attachments }

  const picture = await pictureFor(run, order, offers[answer.picture - 1], () =>
    posterWordsFor([answer.poster, title], answer.text, {
      trustedSources: [...sources, ...sourcesOn(project, knowledge.notes, day)],
      forbiddenWords: forbiddenWordsOn(knowledge, day),
    }),
  )
  return { texts, sources, attachments: attachmentsOf(picture ? [picture] : []) }
}
