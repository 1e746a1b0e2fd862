import { FieldValue } from "firebase-admin/firestore"
import { z } from "zod"
import type { Project } from "@domain/project"
import { SOURCES } from "@domain/stats"
import { emailSchema, idSchema, languageSchema, timeZoneSchema } from "@domain/values"
import { wakeReplies, watchRef } from "@functions/agent/replies/watchState"
import { type Job, requestJob } from "@functions/platform/jobs/job"
import { markDueJobs } from "@functions/platform/jobs/markDueJobs"
import { reseed } from "../seed/reseed"
import { seedOwner } from "../seed/seedOwner"
import type { Stack } from "../stack/stack"
import { FAULTS } from "../standIns/channels/faults"
import { draftExtra, forgetTodaysReading } from "./agentWork"
import { sendVisits } from "./sendVisits"

/** Takes a form's or a JSON body's fields. */
type Action = (stack: Stack, fields: unknown) => Promise<object | void>

function action<Fields extends z.ZodRawShape>(
  shape: Fields,
  act: (stack: Stack, fields: z.output<z.ZodObject<Fields>>) => Promise<object | void>,
): Action {
  return (stack, fields) => act(stack, z.object(shape).parse(fields ?? {}))
}

/** `<uid>/<project id>`. */
const projectPath = z
  .string()
  .transform((path) => path.split("/"))
  .pipe(z.tuple([idSchema, idSchema]))

function readProject({ runtime }: Stack, [uid, id]: [string, string]): Promise<Project> {
  return runtime.store.require(uid, "projects", id)
}

async function runNow({ runtime: { store } }: Stack, job: Job): Promise<void> {
  const batch = store.db.batch()
  requestJob(batch, store, job, new Date())
  await batch.commit()
}

function writesForFirstProject(kind: "draft" | "story"): Action {
  return action({ uid: idSchema }, async ({ runtime }, { uid }) => {
    const projects = await runtime.store.list(uid, "projects", {})
    const project = projects.find(({ active, channelIds }) => active && channelIds.length > 0)
    if (!project) throw new Error("This account has no active project with a channel")
    const drafts = await draftExtra(runtime, uid, project.id, kind)
    return { draft: drafts[0], drafts }
  })
}

/** Each is served as `POST /<name>`. */
export const ACTIONS: Record<string, Action> = {
  tick: ({ runtime }) => markDueJobs(runtime),

  reset: action({ language: languageSchema.optional() }, (stack, { language }) =>
    reseed(stack, language),
  ),

  /** One more seeded account, so that each journey has its own. */
  owner: action(
    {
      email: emailSchema,
      language: languageSchema.optional(),
      timeZone: timeZoneSchema.optional(),
    },
    async (stack, options) => ({ uid: await seedOwner(stack, options) }),
  ),

  due: action({ uid: idSchema.optional(), draftId: idSchema.optional() }, async (stack, only) => {
    const { store } = stack.runtime
    const accounts = await store.db.collection("users").listDocuments()
    for (const uid of only.uid ? [only.uid] : accounts.map(({ id }) => id)) {
      for (const { id } of await store.list(uid, "scheduled", { scope: "all" })) {
        if (id !== (only.draftId ?? id)) continue
        await store.doc(uid, "drafts", id).update({ scheduledAt: new Date().toISOString() })
        await runNow(stack, { uid, kind: "publish", targetId: id })
      }
    }
  }),

  draft: writesForFirstProject("draft"),
  story: writesForFirstProject("story"),

  /** The project's daily work, with its website and its feed read again. */
  morning: action({ project: projectPath }, async (stack, { project: [uid, targetId] }) => {
    await forgetTodaysReading(stack.runtime, uid, (await readProject(stack, [uid, targetId])).id)
    await runNow(stack, { uid, kind: "plan", targetId })
  }),

  price: action(
    { project: projectPath, price: z.string().min(1) },
    async ({ websites }, { project, price }) => websites.setPrice(project[1], price),
  ),

  article: action(
    { project: projectPath, title: z.string().min(1), text: z.string().min(1) },
    async ({ websites }, { project, ...article }) => websites.addArticle(project[1], article),
  ),

  forum: action(
    { project: projectPath, text: z.string().min(1) },
    async ({ runtime, forum }, { project: [uid, projectId], text }) => {
      const { store } = runtime
      const channels = await store.list(uid, "channels", { scope: projectId })
      const board = channels.flatMap(
        ({ feed }) => feed?.split("/").filter((name) => forum.feedUrl(name) === feed) ?? [],
      )[0]
      if (!board) throw new Error("This project watches no board of the stand-in forum")
      forum.ask(board, { author: "Sam", text })
      // A feed is read at most hourly, so its last reading is forgotten.
      const unread = { projectId, feeds: [], noRoomUntil: FieldValue.delete() }
      const batch = store.db.batch().set(watchRef(store, uid, projectId), unread, { merge: true })
      wakeReplies(batch, runtime, uid, projectId)
      await batch.commit()
    },
  ),

  question: action({ project: projectPath, text: z.string().min(1) }, async (stack, fields) => {
    const [uid, scope] = fields.project
    const channels = await stack.runtime.store.list(uid, "channels", { scope })
    const account = stack.mastodon.accounts().find(({ url }) => channels.some((c) => c.url === url))
    if (!account) throw new Error("This project has no channel on the stand-in Mastodon")
    const text = `@${account.handle} ${fields.text}`
    stack.mastodon.addStrangerPost({ handle: "sam@social.example", text })
    await runNow(stack, { uid, kind: "replies", targetId: scope })
  }),

  visits: action(
    {
      project: projectPath,
      count: z.coerce.number().int().min(1).max(200),
      source: z.enum(SOURCES),
    },
    async (stack, { project, count, source }) => {
      await sendVisits(await readProject(stack, project), source, count)
      await runNow(stack, { uid: project[0], kind: "figures", targetId: project[1] })
    },
  ),

  fault: action({ name: z.string(), fault: z.enum(["none", ...FAULTS]) }, async (stack, fields) => {
    const fault = fields.fault === "none" ? undefined : fields.fault
    for (const channel of [stack.mastodon, stack.webhooks]) channel.setFault(fields.name, fault)
  }),

  model: action({ state: z.enum(["up", "down"]) }, async ({ model }, { state }) => {
    model.down = state === "down"
  }),
}
