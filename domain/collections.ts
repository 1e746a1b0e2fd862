import type * as z from "zod"
import { activitySchema } from "./activity"
import { channelSchema } from "./channel"
import { deviceSchema } from "./device"
import { draftSchema } from "./draft"
import { messageSchema } from "./message"
import { noteSchema } from "./note"
import { pictureSchema } from "./picture"
import { planItemSchema } from "./planItem"
import { projectSchema } from "./project"
import { statsSchema } from "./stats"
import { taskSchema } from "./task"
import { withoutNulls } from "./utils/withoutNulls"

/** The collections under `users/{uid}` that their owner can read. */
export const COLLECTIONS = {
  projects: projectSchema,
  channels: channelSchema,
  drafts: draftSchema,
  tasks: taskSchema,
  planItems: planItemSchema,
  stats: statsSchema,
  activity: activitySchema,
  messages: messageSchema,
  devices: deviceSchema,
  pictures: pictureSchema,
  notes: noteSchema,
}
export type CollectionName = keyof typeof COLLECTIONS
export type Row<Name extends CollectionName> = z.output<(typeof COLLECTIONS)[Name]>

/** Checks a stored or received document. */
export function parseRow<Name extends CollectionName>(
  name: Name,
  fields: unknown,
): z.ZodSafeParseResult<Row<Name>> {
  return COLLECTIONS[name].safeParse(withoutNulls(fields)) as z.ZodSafeParseResult<Row<Name>>
}
