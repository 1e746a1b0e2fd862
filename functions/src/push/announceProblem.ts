import type { Translations } from "@domain/values"
import type { Runtime } from "@functions/platform/runtime"
import { pushOnce } from "./pushOnce"

interface Problem {
  /** Each id is announced once. */
  id: string
  projectId: string
  draftId?: string
  title: Translations
}

/** Call it from a trigger that binds PUSH_URL: like `pushOnce`, it throws in order to be retried. */
export function announceProblem(runtime: Runtime, uid: string, problem: Problem): Promise<void> {
  const { id, projectId, draftId = "", title } = problem
  return pushOnce(runtime, uid, {
    id: `problem ${id}`,
    projectId,
    prepare:
      async () =>
      ({ userId, projectName, language }) => ({
        userId,
        draftId,
        revision: 0,
        heading: projectName,
        text: title[language],
        approvable: false,
      }),
  })
}
