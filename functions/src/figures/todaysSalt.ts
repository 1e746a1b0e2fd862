import { randomBytes } from "node:crypto"
import type { DocumentSnapshot } from "firebase-admin/firestore"
import { tryConditionalWrite } from "@functions/platform/store/conditionalWrite"
import type { Salt, Site } from "./sites"

/** The day's first visit makes the salt. Undefined if the site is gone. */
export async function todaysSalt(
  snapshot: DocumentSnapshot<Site>,
  day: string,
): Promise<Salt | undefined> {
  const site = snapshot.data()
  // Another instance's clock may be past midnight already.
  if (!site || (site.salt && site.salt.day >= day)) return site?.salt

  const salt = { day, value: randomBytes(32).toString("hex") }
  const write = snapshot.ref.update({ salt }, { lastUpdateTime: snapshot.updateTime })
  return (await tryConditionalWrite(write)) ? salt : todaysSalt(await snapshot.ref.get(), day)
}
