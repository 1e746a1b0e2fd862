import { type Mailbox, startMailbox } from "@dev/standIns/mailbox"
import { HOUR_MS, SECOND_MS } from "@domain/utils/days"
import { GUESS_LIMITS } from "@functions/accounts/signIn/guesses"
import { RATE_LIMITS } from "@functions/platform/limits/rateLimits"
import { type Api, PASSWORD, startApi } from "../ownServer/support"
import { MailWorld, otherThan, outcome } from "./support"

const OWNER = "owner@example.com"
const STRANGER = "192.0.2.1"
let mailbox: Mailbox
let world: MailWorld
let api: Api

const tryPassword = (address: string, password: string) =>
  api.send("POST /token", {
    body: { email: OWNER, password },
    headers: { "x-forwarded-for": address },
  })

async function repeat<Result>(times: number, attempt: (index: number) => Promise<Result>) {
  const results: Result[] = []
  for (let index = 0; index < times; index++) results.push(await attempt(index))
  return results
}

beforeAll(async () => {
  mailbox = await startMailbox()
})
beforeEach(async () => {
  world = new MailWorld(mailbox)
  api = await startApi(world)
  await api.addOwnerWithPassword("owner")
})
afterEach(async () => {
  jest.restoreAllMocks()
  await Promise.all([api.close(), world.close()])
})
afterAll(() => mailbox.close())

describe("one stranger", () => {
  test.each([
    ["an IPv4 address", () => STRANGER],
    ["an IPv6 /64", (index: number) => `2001:db8:0:1::${index + 1}`],
  ])("with %s neither voids the owner's code nor blocks it", async (_name, addressAt) => {
    const code = await world.requestCode(OWNER)
    const rounds = await repeat(4, async (round) => {
      const guess = otherThan(code, await world.requestCode(OWNER, {}, addressAt(round)))
      return repeat(6, (index) => outcome(world.verifyCode(OWNER, guess, addressAt(index))))
    })
    expect(rounds.flat().at(-1)).toBe("tooManyTries")
    expect(await world.verifyCode(OWNER, code)).toBe("owner")
  })

  test("can't use up the owner's mails", async () => {
    const { mailsByCallerToAddress, mailsToAddress, dailyMailsByCallerToAddress } = RATE_LIMITS
    expect(mailsToAddress.most).toBeGreaterThan(2 * mailsByCallerToAddress.most)
    expect(RATE_LIMITS.dailyMailsToAddress.most).toBeGreaterThan(
      2 * dailyMailsByCallerToAddress.most,
    )
    jest.replaceProperty(mailsByCallerToAddress, "most", 1)
    jest.replaceProperty(dailyMailsByCallerToAddress, "most", 2)
    jest.replaceProperty(mailsToAddress, "most", 3)

    const hours = await repeat(3, () => {
      world.advance(HOUR_MS)
      return repeat(4, () => outcome(world.requestCode(OWNER, {}, STRANGER)))
    })
    expect(hours.map((tries) => tries.filter((each) => each === "ok").length)).toEqual([1, 1, 0])
    expect(await world.verifyCode(OWNER, await world.requestCode(OWNER))).toBe("owner")
  })

  test("can't block the right password, and is told how long to wait", async () => {
    const tries = await repeat(11, (index) => tryPassword(STRANGER, `guess ${index}`))
    expect(tries.map((each) => each.outcome).slice(-2)).toEqual([
      "401 wrongPassword",
      "429 tooManyTries",
    ])
    expect(tries.at(-1)).toMatchObject({
      headers: { "retry-after": "900" },
      json: { error: { details: { waitSeconds: 900 } } },
    })
    expect((await tryPassword("192.0.2.2", PASSWORD)).outcome).toBe("200")
  })
})

test("an owner who has used up the day's password tries can still sign in by code", async () => {
  jest.replaceProperty(GUESS_LIMITS, "byOneCaller", 1)
  const typed = [PASSWORD, PASSWORD, "forgotten", PASSWORD]
  const tries = await repeat(
    4,
    async (index) => (await tryPassword("127.0.0.1", typed[index]!)).outcome,
  )
  expect(tries).toEqual(["200", "200", "401 wrongPassword", "429 tooManyTries"])
  expect(await world.verifyCode(OWNER, await world.requestCode(OWNER))).toBe("owner")
})

test("all callers together get 100 guesses a day, and a try at four codes is four", async () => {
  const codes = await repeat(4, (index) => world.requestCode(OWNER, {}, `192.0.2.${index}`))
  const guess = otherThan(...codes)
  const tries = await repeat(26, (index) =>
    outcome(world.verifyCode(OWNER, guess, `198.51.100.${index}`)),
  )
  expect(tries).toEqual([...Array(25).fill("wrongCode"), "tooManyTries"])

  world.advance(HOUR_MS)
  const { waitSeconds } = (await tryPassword(STRANGER, PASSWORD)).json.error.details
  expect(waitSeconds * SECOND_MS).toBe(23 * HOUR_MS)
  world.advance(waitSeconds * SECOND_MS - 1)
  const code = await world.requestCode(OWNER)
  await expect(world.verifyCode(OWNER, code)).rejects.toMatchObject({ details: { waitSeconds: 1 } })
  world.advance(1)
  expect(await world.verifyCode(OWNER, code)).toBe("owner")
})
