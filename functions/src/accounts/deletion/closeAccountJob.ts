import { FirebaseAuthError, getAuth } from "firebase-admin/auth"
import { later } from "@domain/utils/days"
import { deleteSite } from "@functions/figures/sites"
import { findJobs, type Worker } from "@functions/platform/jobs/job"
import type { Runtime } from "@functions/platform/runtime"
import { changeMarksRef } from "../sessions/changeMarks"
import { retryDeletionLater, SECOND_PASS_AFTER_MS } from "./deletion"
import { removedProjects } from "./removedProjects"

export const worker: Worker = {
  async run(runtime, { uid }) {
    const { store, now } = runtime
    const account = await store.account(uid).get()

    // The projects hold the keys to their visits, so they go last, in case of a crash.
    await deleteSites(runtime, uid)
    await dropOtherJobs(runtime, uid)
    await deleteAuthUser(runtime, uid)
    await changeMarksRef(store, uid).delete()
    await store.db.recursiveDelete(account.ref)
    return account.exists ? later(now(), SECOND_PASS_AFTER_MS) : undefined
  },
  giveUp: retryDeletionLater,
}

async function deleteSites(runtime: Runtime, uid: string): Promise<void> {
  const { store } = runtime
  for (const projects of [store.collection(uid, "projects"), removedProjects(store, uid)]) {
    const { docs } = await projects.select("siteKey").get()
    await Promise.all(
      docs.map((doc) => deleteSite(runtime, uid, { id: doc.id, siteKey: doc.get("siteKey") })),
    )
  }
}

async function dropOtherJobs({ store }: Runtime, uid: string): Promise<void> {
  const jobs = await findJobs(store, "uid", "==", uid)
  const others = jobs.filter((job) => job.get("kind") !== "closeAccount")
  await Promise.all(others.map((job) => job.ref.delete()))
}

async function deleteAuthUser({ app }: Runtime, uid: string): Promise<void> {
  try {
    await getAuth(app).deleteUser(uid)
  } catch (error) {
    if (!(error instanceof FirebaseAuthError && error.code === "auth/user-not-found")) throw error
  }
}
