import { FirebaseError } from "firebase/app"
import { onSnapshot, updateDoc } from "firebase/firestore"
import { httpsCallable } from "firebase/functions"
import { aTask } from "../../../test/support/rows"
import { ok } from "../server/outcome"
import { hostedConnection } from "./hostedConnection"

// The emulators accept expired tokens and can't lose a network, so these cases are scripted.
jest.mock("firebase/auth", () => ({}))
jest.mock("firebase/functions", () => ({ httpsCallable: jest.fn() }))
jest.mock("firebase/firestore", () =>
  Object.fromEntries(
    ["collection", "doc", "query", "where", "onSnapshot", "updateDoc"].map((name) => [
      name,
      jest.fn(),
    ]),
  ),
)

const failure = (code: string, details?: object) =>
  Object.assign(new FirebaseError(code, code), { details })

function connect() {
  const session = { fresh: false }
  const getIdToken = jest.fn(async () => {
    await Promise.resolve()
    session.fresh = true
  })
  const auth = { authStateReady: async () => {}, currentUser: { uid: "owner", getIdToken } }
  const callable = jest.fn(async () => {
    if (!session.fresh) throw failure("functions/unauthenticated")
    return { data: {} }
  })
  jest.mocked(httpsCallable).mockReturnValue(callable)
  const connection = hostedConnection({ auth }, { userId: "owner" })
  const drop = () => connection.call("dropDraft", { draftId: "dough" })
  return { auth, getIdToken, callable, connection, drop }
}

describe("a 401", () => {
  test("gets one silent refresh, shared by the requests that meet it together", async () => {
    const { drop, getIdToken } = connect()
    expect(await Promise.all([drop(), drop(), drop()])).toEqual([ok({}), ok({}), ok({})])
    expect(getIdToken.mock.calls).toEqual([[true]])
  })

  test("ends the session when it comes again after the refresh", async () => {
    const { drop, getIdToken, callable } = connect()
    callable.mockRejectedValue(failure("functions/unauthenticated", { reason: "signedOut" }))
    expect(await drop()).toEqual({ kind: "expired" })
    expect([getIdToken.mock.calls.length, callable.mock.calls.length]).toEqual([1, 2])
  })

  test.each([
    ["auth/user-token-expired", "expired"],
    ["auth/user-disabled", "expired"],
    ["auth/network-request-failed", "unreachable"],
    ["auth/internal-error", "unreachable"],
  ])("whose refresh fails with %s counts as %s", async (code, kind) => {
    const { drop, getIdToken } = connect()
    getIdToken.mockRejectedValue(failure(code))
    expect(await drop()).toEqual({ kind })
  })
})

test("nothing is sent while Auth holds another user", async () => {
  const { auth, drop, callable } = connect()
  auth.currentUser.uid = "neighbour"
  expect(await drop()).toEqual({ kind: "expired" })
  expect(callable).not.toHaveBeenCalled()
})

test("once Auth has dropped its user, the server is asked whether the account is gone", async () => {
  const { auth, drop, callable } = connect()
  auth.currentUser = null
  callable.mockResolvedValueOnce({ data: {} })
  expect(await drop()).toEqual({ kind: "expired" })
  const details = { reason: "noAccount" }
  callable.mockRejectedValueOnce(failure("functions/permission-denied", details))
  expect(await drop()).toEqual({ kind: "refused", details })
})

test("a 409 keeps its details, and a lost call is not repeated", async () => {
  const { drop, callable } = connect()
  const details = { reason: "handled", status: "posted" }
  callable.mockRejectedValueOnce(failure("functions/aborted", details))
  expect(await drop()).toEqual({ kind: "refused", details })
  callable.mockRejectedValueOnce(failure("functions/internal"))
  expect(await drop()).toEqual({ kind: "unreachable" })
  expect(callable).toHaveBeenCalledTimes(2)
})

describe("a tick", () => {
  test("that Firestore leaves pending counts as unreachable", async () => {
    jest.mocked(updateDoc).mockReturnValueOnce(new Promise(() => {}))
    const ticking = connect().connection.tick("task", { done: false })
    await jest.advanceTimersByTimeAsync(20_000)
    expect(await ticking).toEqual({ kind: "unreachable" })
  })

  test("that the rules refuse is a refusal, unless the session ended meanwhile", async () => {
    const { auth, connection } = connect()
    jest.mocked(updateDoc).mockRejectedValueOnce(failure("permission-denied"))
    expect(await connection.tick("task", { done: false })).toMatchObject({ kind: "refused" })

    jest.mocked(updateDoc).mockImplementationOnce(async () => {
      auth.currentUser = null
      throw failure("permission-denied")
    })
    expect(await connection.tick("task", { done: false })).toEqual({ kind: "expired" })
  })

  test("that the rules refuse after a sign-out everywhere is kept for the next sign-in", async () => {
    const { callable, connection } = connect()
    jest.mocked(updateDoc).mockRejectedValueOnce(failure("permission-denied"))
    callable.mockRejectedValue(failure("functions/unauthenticated", { reason: "signedOut" }))
    expect(await connection.tick("task", { done: false })).toEqual({ kind: "expired" })
  })
})

describe("a listener", () => {
  function listen() {
    const report = jest.fn()
    connect().connection.watch("openTasks", {}, report)
    const [, , next, fail] = jest.mocked(onSnapshot).mock.lastCall
    const deliver = (rows, fromCache = false) =>
      next({ metadata: { fromCache }, docs: rows.map((row) => ({ id: row.id, data: () => row })) })
    return { reports: () => report.mock.calls.flat(), deliver, fail }
  }

  test("never reports a cached snapshot as a list, only as a server that is away", async () => {
    const { reports, deliver } = listen()
    deliver([], true)
    await jest.advanceTimersByTimeAsync(5000)
    expect(reports()).toEqual([{ kind: "unreachable" }])
  })

  test("overlooks a cached snapshot that the server follows up", async () => {
    const { reports, deliver } = listen()
    deliver([], true)
    deliver([aTask()])
    await jest.advanceTimersByTimeAsync(60_000)
    expect(reports()).toEqual([ok([aTask()])])
  })

  test("leaves out a malformed document, and reports an error", () => {
    const { reports, deliver, fail } = listen()
    deliver([{ id: "broken", minutes: "five" }, aTask()])
    fail(failure("permission-denied"))
    expect(reports()).toEqual([ok([aTask()]), { kind: "faulty" }])
  })
})
