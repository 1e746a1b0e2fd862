import { randomUUID } from "node:crypto"
import express from "express"
import { feedLink, sendFeed, type StandInEntry } from "./feeds"
import { html, type Markup, page } from "./html"
import { listen, type ListenOptions, type Restorable, type Running } from "./listen"

type Question = Pick<StandInEntry, "author" | "text"> & Partial<Pick<StandInEntry, "title" | "at">>

type Topic = StandInEntry & { board: string }

export interface ForumStandIn extends Running, Restorable<Topic[]> {
  /** Answers every request with 503. */
  down: boolean
  /** The status of each answer for a feed. */
  feedAnswers: number[]
  /** A board's page, which names its feed. Every name is a board. */
  boardUrl: (board: string) => string
  feedUrl: (board: string) => string
  ask: (board: string, question: Question) => StandInEntry
}

function topicOf({ url, title, text, author }: StandInEntry): Markup {
  return html`<article>
    <a href="${url}">${title}</a> <small>${author}</small>
    <pre>${text}</pre>
  </article>`
}

/** A forum whose boards have RSS feeds. */
export async function startForum(
  place?: ListenOptions,
  now = (): Date => new Date(),
): Promise<ForumStandIn> {
  const topics: Topic[] = []
  const topicsOn = (board: string): StandInEntry[] => topics.filter((one) => one.board === board)

  const app = express()
    .use((_request, response, next) => (forum.down ? response.sendStatus(503) : next()))
    .get("/:board/feed.rss", ({ params }, response) => {
      sendFeed(response, "Forum", topicsOn(params.board))
      forum.feedAnswers.push(response.statusCode)
    })
    .get("/:board{/:topic}", ({ params: { board, topic } }, response) => {
      const shown = topicsOn(board).filter(({ url }) => !topic || url.endsWith(`/${topic}`))
      const body = html`${feedLink(forum.feedUrl(board))}
        <h1>Forum</h1>
        ${shown.toReversed().map(topicOf)}`
      response.send(page("Forum", body))
    })

  const running = await listen(app, place)
  const forum: ForumStandIn = {
    ...running,
    down: false,
    feedAnswers: [],
    save: () => topics,
    restore: (saved) => topics.push(...saved),
    boardUrl: (board) => `${running.publicUrl}/${board}/`,
    feedUrl: (board) => `${forum.boardUrl(board)}feed.rss`,
    ask(board, { title = "", at = now(), ...question }) {
      const topic = { ...question, board, title, at, url: forum.boardUrl(board) + randomUUID() }
      topics.push(topic)
      return topic
    },
  }
  return forum
}
