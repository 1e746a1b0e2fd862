import { HOUR_MS, later, nextMidnight } from "@domain/utils/days"
import { translate } from "@functions/platform/texts"
import type { AgentRun } from "../run/AgentRun"
import type { Knowledge } from "../writing/knowledge"
import { readKnowledge } from "../writing/readKnowledge"
import { evaluateCandidate } from "./evaluateCandidate"
import type { Candidate } from "./findCandidates"
import { hasRoomForUnsolicited, isAuthorAtLimit, isDayUsedUp } from "./replyLimits"
import type { ReplyWatch } from "./ReplyWatch"
import type { WatchState } from "./watchState"

/** Finding out that there is no room takes dozens of reads. */
const NO_ROOM_MS = 8 * HOUR_MS
const MOST_UNREAD = 1000

async function pauseUnsolicited(run: AgentRun, watch: ReplyWatch): Promise<void> {
  const now = run.runtime.now()
  const [noRoomUntil] = [later(now, NO_ROOM_MS), nextMidnight(now, run.project.timeZone)]
    .map((time) => time.toISOString())
    .sort()
  await run.commit((batch) => watch.update(batch, { noRoomUntil }))
}

/** The feed has one line a day for a channel, whose count grows. */
async function leaveUnread(
  run: AgentRun,
  watch: ReplyWatch,
  left: WatchState["unread"],
): Promise<void> {
  const unread = [...watch.state.unread, ...left].slice(-MOST_UNREAD)
  await run.commit((batch) => {
    watch.update(batch, { unread })
    for (const { id, name } of run.channels) {
      const mentions = unread.filter(
        (one) => one.direct && one.channelId === id && one.day === run.today,
      )
      if (!mentions.some((one) => left.includes(one))) continue
      const summary = translate((t) => t.replies.leftUnread(mentions.length, name))
      run.logActivity(batch, `unread ${id} ${run.today}`, summary)
    }
  })
}

/** Shows the model each post that the limits allow, the most urgent first. */
export async function answerCandidates(
  run: AgentRun,
  watch: ReplyWatch,
  candidates: Candidate[],
): Promise<void> {
  const left: WatchState["unread"] = []
  const authorsAtLimit = new Set<string>()
  let knowledge: Knowledge | undefined
  for (const candidate of candidates) {
    const { id, channelId, post } = candidate
    const direct = candidate.foundBy === "mention"
    const unread = { id, channelId, direct, day: run.today }
    const channel = run.channels.find((one) => one.id === channelId)

    if (direct && isDayUsedUp(watch, direct)) {
      left.push({ ...unread, forGood: false })
    } else if (
      !channel ||
      authorsAtLimit.has(post.author) ||
      (await isAuthorAtLimit(run, watch, post.author))
    ) {
      if (channel) authorsAtLimit.add(post.author)
      left.push({ ...unread, forGood: true })
    } else if (!direct && !(await hasRoomForUnsolicited(run, watch))) {
      await pauseUnsolicited(run, watch)
      break
    } else {
      if (!(await run.isStillActive())) return
      knowledge ??= await readKnowledge(run)
      await evaluateCandidate(run, watch, knowledge, { ...candidate, channel })
    }
  }
  if (left.length > 0) await leaveUnread(run, watch, left)
}
