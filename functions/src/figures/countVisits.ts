import type { DocumentSnapshot } from "firebase-admin/firestore"
import type { Account } from "@domain/account"
import type { Project } from "@domain/project"
import { dayIn } from "@domain/utils/days"
import type { Runtime } from "@functions/platform/runtime"
import { tryConditionalWrite } from "@functions/platform/store/conditionalWrite"
import { intactRow } from "@functions/platform/store/store"
import { addVisits } from "./addVisits"
import { creditVisits } from "./creditVisits"
import type { Site } from "./sites"
import { readNewVisits } from "./visits"

/** Adds the new visits to Stats, and moves the site's bookmark in the same write. */
export async function countVisits(
  runtime: Runtime,
  { id: uid, allowances }: Account,
  project: Project,
  site: DocumentSnapshot<Site>,
): Promise<"counted" | "lostRace" | "noStats"> {
  const { store, now } = runtime
  const snapshot = await store.doc(uid, "stats", project.id).get()
  const stats = intactRow("stats", snapshot)
  if (!stats) return "noStats"

  const { visits, bookmark } = await readNewVisits(runtime, site.id, site.data()?.bookmark)
  const credited = await creditVisits(store, uid, project, visits)
  const counted = addVisits(
    stats,
    credited,
    dayIn(now(), project.timeZone),
    allowances.visitorsPerDay,
  )
  const fullOn = counted.visitorsDaily.findLast((day) => day.allowanceReached !== undefined)?.date
  const batch = store.db.batch()
  batch.update(snapshot.ref, counted, { lastUpdateTime: snapshot.updateTime })
  batch.update(site.ref, { bookmark, fullOn }, { lastUpdateTime: site.updateTime })
  return (await tryConditionalWrite(batch.commit())) ? "counted" : "lostRace"
}
