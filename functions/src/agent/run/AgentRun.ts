import { type DocumentReference, FieldValue, type WriteBatch } from "firebase-admin/firestore"
import type { Channel } from "@domain/channel"
import type { Project } from "@domain/project"
import type { AgentReport } from "@domain/strategy"
import { dayIn } from "@domain/utils/days"
import type { Translations } from "@domain/values"
import { addActivity } from "@functions/feed/activity"
import type { Runtime } from "@functions/platform/runtime"
import { tryConditionalWrite } from "@functions/platform/store/conditionalWrite"
import type { Writer } from "@functions/platform/store/store"
import { type Memory, memoryRef, memorySchema } from "./memory"
import { readChannels } from "./readChannels"

/** One run of the agent on one project. */
export class AgentRun {
  readonly startedAt: Date
  readonly today: string
  readonly projectRef: DocumentReference

  private constructor(
    readonly runtime: Runtime,
    readonly uid: string,
    public project: Project,
    /** Oldest first. */
    readonly channels: Channel[],
    public memory: Memory,
  ) {
    this.startedAt = runtime.now()
    this.today = dayIn(this.startedAt, project.timeZone)
    this.projectRef = runtime.store.doc(uid, "projects", project.id)
  }

  static async open(
    runtime: Runtime,
    uid: string,
    projectId: string,
  ): Promise<AgentRun | undefined> {
    const { store } = runtime
    const [project, channels, memory] = await Promise.all([
      store.readIntact(uid, "projects", projectId),
      readChannels(store, uid, projectId),
      memoryRef(store, uid, projectId).get(),
    ])
    if (!project) return undefined
    return new AgentRun(runtime, uid, project, channels, memory.data() ?? memorySchema.parse({}))
  }

  /** Whether the agent may work here unasked. */
  get isActive(): boolean {
    return this.project.active && this.channels.length > 0
  }

  audienceOf({ channelId }: { channelId?: string }): Channel["audience"] | undefined {
    return this.channels.find(({ id }) => id === channelId)?.audience
  }

  /** Model calls are slow, and meanwhile the owner may edit, pause or delete the project. */
  async isStillActive(): Promise<boolean> {
    const stored = await this.runtime.store.read(this.uid, "projects", this.project.id)
    this.project = stored ?? { ...this.project, active: false }
    return this.isActive
  }

  /** Commits all the writes, or none if the project is gone or one of their conditions fails. */
  commit(write: (batch: WriteBatch) => void): Promise<boolean> {
    const batch = this.runtime.store.db.batch().update(this.projectRef, { id: this.project.id })
    write(batch)
    return tryConditionalWrite(batch.commit())
  }

  /** Writes only these fields, since the project's other jobs may be running too. */
  updateMemory(writer: Writer, fields: Partial<Memory>): void {
    const projectId = this.project.id
    this.memory = { ...this.memory, ...fields }
    writer.set(
      memoryRef(this.runtime.store, this.uid, projectId),
      { ...fields, projectId },
      { merge: true },
    )
  }

  /** Adds a line to the feed. */
  logActivity(writer: Writer, event: string, summary: Translations): void {
    addActivity(writer, this.runtime, this.uid, { event, project: this.project, summary })
  }

  /** Shows the progress on the site. A problem stays through the retries, until the model answers. */
  async reportProgress(step: AgentReport["step"], newProblem?: Translations): Promise<void> {
    const { agent } = this.project
    const problem =
      newProblem ?? (this.memory.setback && step !== "idle" ? agent.problem : undefined)
    if (agent.step === step && agent.problem?.en === problem?.en) return
    this.project = { ...this.project, agent: { ...agent, step, problem } }
    const shown = { "agent.step": step, "agent.problem": problem ?? FieldValue.delete() }
    await tryConditionalWrite(this.projectRef.update(shown))
  }
}
