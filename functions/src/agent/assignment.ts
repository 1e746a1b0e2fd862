import { FieldValue, type DocumentReference, type WriteBatch } from "firebase-admin/firestore"
import type { Channel } from "@domain/channel"
import { dayIn } from "@domain/days"
import type { Project } from "@domain/project"
import type { AgentReport } from "@domain/strategy"
import type { Translations } from "@domain/values"
import { addActivity } from "../feed/activity"
import { wins } from "../runtime/races"
import type { Runtime } from "../runtime/runtime"
import type { Writer } from "../runtime/store"
import { memoryRef, memorySchema, type Memory } from "./memory"

/** One stretch of the agent's work on one project. */
export class Assignment {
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
  ): Promise<Assignment | undefined> {
    const { store } = runtime
    const [project, channels, memory] = await Promise.all([
      store.readIntact(uid, "projects", projectId),
      store.list(uid, "channels", { scope: projectId }),
      memoryRef(store, uid, projectId).get(),
    ])
    if (!project) return undefined
    channels.sort((a, b) => a.createdAt.localeCompare(b.createdAt))
    return new Assignment(runtime, uid, project, channels, memorySchema.parse(memory.data() ?? {}))
  }

  /** Whether the agent may work here unasked. */
  get isUnderWay(): boolean {
    return this.project.active && this.channels.length > 0
  }

  /** Model calls are slow, and meanwhile the owner may edit, pause or delete the project. */
  async isStillUnderWay(): Promise<boolean> {
    const stored = await this.runtime.store.read(this.uid, "projects", this.project.id)
    this.project = stored ?? { ...this.project, active: false }
    return this.isUnderWay
  }

  /** Lands all the writes, or none if the project is gone or one of their conditions fails. */
  commit(write: (batch: WriteBatch) => void): Promise<boolean> {
    const batch = this.runtime.store.db.batch().update(this.projectRef, { id: this.project.id })
    write(batch)
    return wins(batch.commit())
  }

  /** Writes only these fields, since the project's other jobs may be running too. */
  remember(writer: Writer, fields: Partial<Memory>): void {
    const projectId = this.project.id
    this.memory = { ...this.memory, ...fields }
    writer.set(
      memoryRef(this.runtime.store, this.uid, projectId),
      { ...fields, projectId },
      { merge: true },
    )
  }

  /** Adds a line to the feed. */
  tell(writer: Writer, event: string, summary: Translations): void {
    addActivity(writer, this.runtime, this.uid, { event, project: this.project, summary })
  }

  /** Shows the progress on the Strategy page. */
  async show(step: AgentReport["step"], problem?: Translations): Promise<void> {
    const { agent } = this.project
    if (agent.step === step && agent.problem?.en === problem?.en) return
    this.project = { ...this.project, agent: { ...agent, step, problem } }
    const shown = { "agent.step": step, "agent.problem": problem ?? FieldValue.delete() }
    await wins(this.projectRef.update(shown))
  }
}
