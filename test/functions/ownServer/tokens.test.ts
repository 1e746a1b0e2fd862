import { getAuth } from "firebase-admin/auth"
import { decodeJwt, SignJWT, UnsecuredJWT } from "jose"
import { DAY_MS, MINUTE_MS } from "@domain/utils/days"
import { RATE_LIMITS } from "@functions/platform/limits/rateLimits"
import { everything } from "../accounts/support"
import { World } from "../support/world"
import { type Api, PASSWORD, startApi } from "./support"

const OWNER = "owner@example.com"
let world: World
let api: Api

const tryPassword = (email: string, password: string, headers = {}) =>
  api.send("POST /token", { body: { email, password }, headers })
const refresh = (refreshToken: string) => api.send("POST /token", { body: { refreshToken } })
const readWith = (token: string) => api.outcome("GET /v1/lists/projects", { token })

beforeEach(async () => {
  world = new World()
  api = await startApi(world)
  await api.addOwnerWithPassword("owner")
})
afterEach(async () => {
  jest.restoreAllMocks()
  await Promise.all([api.close(), world.close()])
})

test("a password signs in without Firebase Auth, and no secret is stored", async () => {
  const tokens = await api.signIn(" Owner@Example.com ")
  expect(tokens).toMatchObject({ userId: "owner", email: OWNER })
  expect(await readWith(tokens.accessToken)).toBe("200")
  expect((await getAuth(world.app).listUsers()).users).toEqual([])

  const stored = JSON.stringify(await everything(world.store.db))
  expect(stored).not.toContain(PASSWORD)
  expect(stored).not.toContain(tokens.refreshToken.slice(-20))
})

test("a password with an umlaut works from any keyboard", async () => {
  await world.call("owner", "setPassword", { password: "süßes Brötchen".normalize("NFC") })
  expect((await tryPassword(OWNER, "süßes Brötchen".normalize("NFD"))).outcome).toBe("200")
})

test("an unknown address, or one with no password, looks like a wrong password", async () => {
  const wrong = await tryPassword(OWNER, PASSWORD.toUpperCase())
  expect(wrong.outcome).toBe("401 wrongPassword")
  expect((await tryPassword("nobody@example.com", PASSWORD)).json).toEqual(wrong.json)
  await world.store.db.recursiveDelete(world.store.account("owner").collection("passwords"))
  expect((await tryPassword(OWNER, PASSWORD)).json).toEqual(wrong.json)
})

test.each([
  [OWNER, "200"],
  ["nobody@example.com", "401 wrongPassword"],
])(
  "a caller's wrong tries for %s are limited for a while, also when they race",
  async (email, afterwards) => {
    jest.replaceProperty(RATE_LIMITS.passwordsByCallerForAddress, "most", 2)
    const tries = await Promise.all([1, 2, 3, 4, 5].map((n) => tryPassword(email, `guess ${n}`)))
    expect(tries.filter(({ outcome }) => outcome === "401 wrongPassword")).toHaveLength(2)
    expect((await tryPassword(email, PASSWORD)).outcome).toBe("429 tooManyTries")
    world.advance(RATE_LIMITS.passwordsByCallerForAddress.span)
    expect((await tryPassword(email, PASSWORD)).outcome).toBe(afterwards)
  },
)

test("a caller's limit counts only wrong tries, and a forged address doesn't lift it", async () => {
  jest.replaceProperty(RATE_LIMITS.passwordsByCaller, "most", 1)
  const from = async (forwarded: string, email: string) =>
    (await tryPassword(email, PASSWORD, { "x-forwarded-for": forwarded })).outcome
  expect(await from("192.0.2.1", OWNER)).toBe("200")
  expect(await from("192.0.2.1", "a@example.com")).toBe("401 wrongPassword")
  expect(await from("192.0.2.2, 192.0.2.1", "b@example.com")).toBe("429 tooManyTries")
  expect(await from("192.0.2.2", OWNER)).toBe("200")
})

test("an expired token is refreshed, also after an answer that was lost", async () => {
  const { accessToken, refreshToken } = await api.signIn(OWNER)
  world.advance(15 * MINUTE_MS)
  expect(await readWith(accessToken)).toBe("401 signedOut")
  await refresh(refreshToken)
  expect(await readWith((await refresh(refreshToken)).json.accessToken)).toBe("200")
})

test("a session lasts while it is used, and ends after 90 idle days", async () => {
  const { refreshToken } = await api.signIn(OWNER)
  const outcomes = []
  for (const idleDays of [89, 89, 90]) {
    world.advance(idleDays * DAY_MS)
    outcomes.push((await refresh(refreshToken)).outcome)
  }
  expect(outcomes).toEqual(["200", "200", "401 signedOut"])
})

test("signing out ends that phone's session alone, and may be repeated", async () => {
  const [phone, tablet] = await Promise.all([api.signIn(OWNER), api.signIn(OWNER)])
  const body = { refreshToken: phone.refreshToken }
  expect(await api.outcome("POST /revoke", { body })).toBe("200")
  expect(await api.outcome("POST /revoke", { body })).toBe("200")
  expect((await refresh(phone.refreshToken)).outcome).toBe("401 signedOut")
  expect((await refresh(tablet.refreshToken)).outcome).toBe("200")
})

test("a new password ends every session, and their last tokens can't set another", async () => {
  const { accessToken: token, refreshToken } = await api.signIn(OWNER)
  const setPassword = (password: string) =>
    api.outcome("POST /v1/operations/setPassword", { token, body: { password } })
  expect(await setPassword("a new long password")).toBe("200")
  expect(await setPassword("a thief's password")).toBe("401 signedOut")
  expect((await refresh(refreshToken)).outcome).toBe("401 signedOut")
  expect((await tryPassword(OWNER, PASSWORD)).outcome).toBe("401 wrongPassword")
  expect((await tryPassword(OWNER, "a new long password")).outcome).toBe("200")
})

test("a token that this server didn't issue for that use is refused", async () => {
  await world.addOwner("neighbour")
  const { accessToken, refreshToken } = await api.signIn(OWNER)
  const claims = decodeJwt(accessToken)
  for (const token of [
    refreshToken,
    new UnsecuredJWT(claims).encode(),
    await new SignJWT(claims).setProtectedHeader({ alg: "HS256" }).sign(Buffer.alloc(32)),
    await getAuth(world.app).createCustomToken("owner"),
  ]) {
    expect(await readWith(token)).toBe("401 signedOut")
  }
  for (const token of [accessToken, refreshToken.replace("owner", "neighbour"), "owner", "a/b.c"]) {
    expect((await refresh(token)).outcome).toBe("401 signedOut")
  }
})

test("a deleted account's refresh token says so, and can still be revoked", async () => {
  const { refreshToken } = await api.signIn(OWNER)
  await world.store.db.recursiveDelete(world.store.account("owner"))
  expect((await refresh(refreshToken)).outcome).toBe("403 noAccount")
  expect(await api.outcome("POST /revoke", { body: { refreshToken } })).toBe("200")
})
