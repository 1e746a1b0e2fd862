import type { DocumentReference } from "firebase-admin/firestore"
import { CHANNEL_TYPES } from "@domain/channel"
import { dayIn, shiftDay } from "@domain/utils/days"
import type { Runtime } from "@functions/platform/runtime"
import type { Writer } from "@functions/platform/store/store"
import { AgentRun } from "../run/AgentRun"
import { type Targets, watchRef, type WatchState, watchStateSchema } from "./watchState"

/** Longer than a post stays young enough to answer. */
const REMEMBERED_DAYS = 4

function targetsOf({ project, channels, today }: AgentRun, wakes: number): Targets {
  return {
    day: today,
    wakes,
    timeZone: project.timeZone,
    language: project.language,
    ownNames: [project.name, ...channels.map(({ account }) => `@${account}`)],
    hashtags: project.strategy?.hashtags ?? [],
    channelIds: channels
      .filter(({ type }) => CHANNEL_TYPES[type].readsMentions)
      .map(({ id }) => id),
    forums: channels.flatMap(({ id, name, feed }) => (feed ? { id, name, feed } : [])),
  }
}

/** One document with all that a poll for replies needs, so that most polls read nothing else. */
export class ReplyWatch {
  readonly ref: DocumentReference<WatchState>

  private constructor(
    readonly runtime: Runtime,
    readonly uid: string,
    readonly targets: Targets,
    public state: WatchState,
  ) {
    this.ref = watchRef(runtime.store, uid, state.projectId)
  }

  /** Returns nothing for a project that is gone or paused, or has nothing to read. */
  static async open(
    runtime: Runtime,
    uid: string,
    projectId: string,
  ): Promise<ReplyWatch | undefined> {
    const stored = await watchRef(runtime.store, uid, projectId).get()
    const state = stored.data() ?? watchStateSchema.parse({ projectId })
    const { targets: known, wakes } = state
    if (known?.wakes === wakes && known.day === dayIn(runtime.now(), known.timeZone))
      return new ReplyWatch(runtime, uid, known, state)

    const run = await AgentRun.open(runtime, uid, projectId)
    if (!run?.isActive) return undefined
    const targets = targetsOf(run, wakes)
    if (targets.channelIds.length + targets.forums.length === 0) return undefined

    const watch = new ReplyWatch(runtime, uid, targets, state)
    const isRecent = ({ day }: { day: string }): boolean =>
      day >= shiftDay(run.today, -REMEMBERED_DAYS)
    const evaluated = (known ? state.evaluated : run.memory.weighed).filter(isRecent)
    const fields = { targets, evaluated, unread: state.unread.filter(isRecent) }
    return (await run.commit((batch) => watch.update(batch, fields))) ? watch : undefined
  }

  update(writer: Writer, fields: Partial<WatchState>): void {
    this.state = { ...this.state, ...fields }
    writer.set(this.ref, { ...fields, projectId: this.state.projectId }, { merge: true })
  }
}
