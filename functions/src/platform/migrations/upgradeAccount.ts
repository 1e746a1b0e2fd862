import type { Account } from "@domain/account"
import { addLessonIds } from "./addLessonIds"
import { addStories } from "./addStories"
import { migrateDocument, type Migration, type MigrationContext } from "./migration"
import { moveSessions } from "./moveSessions"
import { reopenUnconfirmed } from "./reopenUnconfirmed"

/** In order: the first leads from format 1 to format 2. Each is safe to repeat. */
const MIGRATIONS: Migration[] = [addLessonIds, addStories, moveSessions, reopenUnconfirmed]
export const CURRENT_FORMAT = MIGRATIONS.length + 1

/**
 * Brings an account's documents to the current format, and tells whether there was anything to do.
 * The format rises only after a whole step, so the next caller resumes an upgrade that crashed.
 */
export async function upgradeAccount(
  context: MigrationContext,
  { id: uid, format }: Account,
): Promise<boolean> {
  if (format > CURRENT_FORMAT) {
    throw new Error(`The account ${uid} has format ${format}, which only a newer server knows`)
  }
  for (const [index, migrate] of MIGRATIONS.slice(format - 1).entries()) {
    await migrate(context, uid)
    const reached = format + index + 1
    // A racing upgrade may be further along.
    await migrateDocument(await context.store.account(uid).get(), (account) =>
      (account.format ?? 1) < reached ? { format: reached } : undefined,
    )
  }
  return format < CURRENT_FORMAT
}
