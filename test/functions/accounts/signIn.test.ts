import { createHash } from "node:crypto"
import { once } from "node:events"
import { type AddressInfo, createServer } from "node:net"
import { getAuth } from "firebase-admin/auth"
import { type Mailbox, startMailbox } from "@dev/standIns/mailbox"
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@domain/utils/days"
import { createAccount } from "@functions/accounts/createAccount"
import { STARTING_ALLOWANCES } from "@functions/platform/limits/allowances"
import { RATE_LIMITS } from "@functions/platform/limits/rateLimits"
import { MAIL_LIMITS } from "@functions/platform/sendMail"
import { everything, MailWorld, otherThan, outcome, race } from "./support"

jest.mock("firebase-functions/logger")

const OWNER = "owner@example.com"
const UNKNOWN = "nobody@example.com"
let mailbox: Mailbox
let world: MailWorld

const accounts = async () => (await world.store.db.collection("users").get()).size
const requestFrom = (address: string, email: string) =>
  outcome(world.callFrom(address, "requestCode", { email }))

beforeAll(async () => {
  mailbox = await startMailbox()
})
beforeEach(async () => {
  world = new MailWorld(mailbox)
  await createAccount(world.runtime, OWNER, "owner")
})
afterEach(async () => {
  jest.restoreAllMocks()
  await world.close()
})
afterAll(() => mailbox.close())

describe("a code", () => {
  test("signs its owner in, however they type it and their address", async () => {
    const code = await world.requestCode(" Owner@Example.com ")
    expect(mailbox.mails).toMatchObject([{ to: OWNER, subject: `${code} is your Nodpost code` }])
    const spaced = ` ${code!.slice(0, 3)} ${code!.slice(3)}\n`
    expect(await world.verifyCode("OWNER@example.com", spaced)).toBe("owner")
  })

  test("comes in German when asked for in German", async () => {
    const code = await world.requestCode(OWNER, { locale: "de" })
    expect(mailbox.mails[0]!.text).toContain(`Dein Code für Nodpost lautet: ${code}`)
  })

  test("is stored only as a keyed hash, with no address beside it", async () => {
    const code = await world.requestCode(OWNER)
    await world.store.account("owner").update({ email: "" })
    const stored = JSON.stringify(await everything(world.store.db))
    const plainHash = createHash("sha256").update(code!).digest("hex")
    for (const secret of [`"${code}"`, plainHash, OWNER, "127.0.0.1"]) {
      expect(stored).not.toContain(secret)
    }
    world.settings.SERVER_SECRET = "another secret"
    expect(await outcome(world.verifyCode(OWNER, code))).toBe("wrongCode")
  })

  test("works once, also when tries race", async () => {
    const code = await world.requestCode(OWNER)
    expect(await race(10, () => world.verifyCode(OWNER, code))).toEqual({ ok: 1, wrongCode: 9 })
  })

  test.each([
    [10 * MINUTE_MS - 1, "ok"],
    [10 * MINUTE_MS, "wrongCode"],
  ])("after %i ms gives %s", async (wait, expected) => {
    const code = await world.requestCode(OWNER)
    world.advance(wait)
    expect(await outcome(world.verifyCode(OWNER, code))).toBe(expected)
  })

  test.each([
    [4, "ok"],
    [5, "wrongCode"],
  ])("after %i racing wrong tries gives %s", async (tries, expected) => {
    const code = await world.requestCode(OWNER)
    await race(tries, () => world.verifyCode(OWNER, otherThan(code)))
    expect(await outcome(world.verifyCode(OWNER, code))).toBe(expected)
  })

  test("is compared with only five of thirty racing guesses", async () => {
    const code = await world.requestCode(OWNER)
    await race(30, () => world.verifyCode(OWNER, otherThan(code)))
    const { docs } = await world.store.db.collection("codes").get()
    expect(docs[0]!.get("guesses")).toHaveLength(5)
  })

  test("outlives one resend but not two, and ends when another is used", async () => {
    const first = await world.requestCode(OWNER)
    const second = await world.requestCode(OWNER)
    const third = await world.requestCode(OWNER)
    expect(await outcome(world.verifyCode(OWNER, first))).toBe("wrongCode")
    expect(await world.verifyCode(OWNER, second)).toBe("owner")
    expect(await outcome(world.verifyCode(OWNER, third))).toBe("wrongCode")
  })

  test("works from another network, and opens no other account", async () => {
    await createAccount(world.runtime, "neighbour@example.com")
    const code = await world.requestCode(OWNER)
    await world.requestCode("neighbour@example.com")
    expect(await outcome(world.verifyCode("neighbour@example.com", code))).toBe("wrongCode")
    expect(await world.verifyCode(OWNER, code, "192.0.2.1")).toBe("owner")
  })

  test("outlives a resend whose mail fails", async () => {
    const code = await world.requestCode(OWNER)
    const stopped = await startMailbox()
    await stopped.close()
    world.settings.SMTP_URL = stopped.url
    expect(await outcome(world.requestCode(OWNER))).toBe("mailFailed")
    expect(await world.verifyCode(OWNER, code)).toBe("owner")
  })

  test("leads to the account of the server's record, whatever Auth says", async () => {
    await getAuth(world.app).createUser({ uid: "impostor", email: OWNER })
    await getAuth(world.app).createUser({ uid: "owner", email: UNKNOWN })
    expect(await world.verifyCode(OWNER, await world.requestCode(OWNER))).toBe("owner")
    expect(await world.requestCode(UNKNOWN)).toBeUndefined()
  })
})

test("an unknown address gets the same answer, and a mail that points to the web", async () => {
  const answerFor = (email: string) => world.call(undefined, "requestCode", { email })
  expect(await answerFor(OWNER)).toEqual(await answerFor(UNKNOWN))
  expect(mailbox.mails[0]!.to).toBe(UNKNOWN)
  expect(mailbox.mails[0]!.text).toContain("https://nodpost.example/#/account")
  expect(JSON.stringify(mailbox.mails[0])).not.toMatch(/\d{6}/)
})

describe.each([OWNER, UNKNOWN])("the address %s", (email) => {
  test("gives a caller 20 wrong tries a day across codes", async () => {
    for (let round = 0; round < 4; round++) {
      const guess = otherThan(await world.requestCode(email))
      expect(await race(6, () => world.verifyCode(email, guess))).toEqual(
        round < 3 ? { wrongCode: 6 } : { wrongCode: 5, tooManyTries: 1 },
      )
    }
    world.advance(DAY_MS - 1)
    const code = (await world.requestCode(email)) ?? "000000"
    expect(await outcome(world.verifyCode(email, code))).toBe("tooManyTries")
    world.advance(1)
    expect(await outcome(world.verifyCode(email, code))).toBe(email === OWNER ? "ok" : "wrongCode")
  })

  test("gets only so many mails an hour and a day, from any number of callers", async () => {
    jest.replaceProperty(RATE_LIMITS.mailsToAddress, "most", 3)
    jest.replaceProperty(RATE_LIMITS.dailyMailsToAddress, "most", 5)
    const burst = () => Promise.all([1, 2, 3, 4, 5].map((n) => requestFrom(`192.0.2.${n}`, email)))
    expect(await burst()).toContain("tooManyTries")
    expect(mailbox.mails).toHaveLength(3)
    world.advance(HOUR_MS)
    await burst()
    expect(mailbox.mails).toHaveLength(5)
  })

  test.each(["SMTP_URL", "MAIL_FROM", "SITE_URL", "SERVER_SECRET"] as const)(
    "is told when %s is missing",
    async (setting) => {
      delete world.settings[setting]
      await expect(world.requestCode(email)).rejects.toMatchObject({
        details: { reason: "notConfigured", setting },
      })
    },
  )
})

test.each([
  ["192.0.2.1", "::ffff:192.0.2.1", "192.0.2.2"],
  ["2001:db8:0:1::1", "2001:db8:0:1:ffff::2", "2001:db8:0:2::1"],
])("the caller %s shares a limit with %s, but not with %s", async (caller, alias, neighbour) => {
  jest.replaceProperty(RATE_LIMITS.mailsByCaller, "most", 1)
  expect(await requestFrom(caller, "a@example.com")).toBe("ok")
  expect(await requestFrom(alias, "b@example.com")).toBe("tooManyTries")
  expect(await requestFrom(neighbour, "b@example.com")).toBe("ok")
})

test("a mail server that trickles is hung up on", async () => {
  jest.replaceProperty(MAIL_LIMITS, "timeoutMs", 500)
  const server = createServer().listen(0, "127.0.0.1")
  await once(server, "listening")
  world.settings.SMTP_URL = `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`
  server.on("connection", (socket) => {
    socket.resume().write("220 ready\r\n")
    const trickle = setInterval(() => socket.write("250-wait\r\n"), 20)
    socket.on("error", () => {}).on("close", () => clearInterval(trickle))
  })
  expect(await outcome(world.requestCode(OWNER))).toBe("mailFailed")
  // A server closes only once its connections have.
  await once(server.close(), "close")
})

describe("sign-up", () => {
  test.each([undefined, "", "true", "somenobody@example.com", "all@example.com"])(
    "is closed with SIGN_UP set to %p",
    async (setting) => {
      world.settings.SIGN_UP = setting
      expect(await world.requestCode(UNKNOWN, { signUp: true })).toBeUndefined()
      expect(mailbox.mails[0]!.text).toContain("can't create a Nodpost account")
    },
  )

  test.each(["all", " ALL ", "a@example.com, Nobody@Example.com;b@example.com"])(
    "with SIGN_UP set to %p makes the account once the code is verified",
    async (setting) => {
      world.settings.SIGN_UP = setting
      const code = await world.requestCode(UNKNOWN, { signUp: true })
      await outcome(world.verifyCode(UNKNOWN, otherThan(code)))
      expect(await accounts()).toBe(1)

      const uid = await world.verifyCode(UNKNOWN, code)
      expect((await world.store.account(uid).get()).data()).toMatchObject({
        email: UNKNOWN,
        status: "active",
        allowances: STARTING_ALLOWANCES,
      })
      expect(await world.verifyCode(UNKNOWN, await world.requestCode(UNKNOWN))).toBe(uid)
    },
  )

  test("has to be asked for, and signs in an address that has an account", async () => {
    world.settings.SIGN_UP = "all"
    expect(await world.requestCode(UNKNOWN)).toBeUndefined()
    const code = await world.requestCode(OWNER, { signUp: true })
    expect(await world.verifyCode(OWNER, code)).toBe("owner")
  })

  test("that was closed after the mail makes no account", async () => {
    world.settings.SIGN_UP = "all"
    const code = await world.requestCode(UNKNOWN, { signUp: true })
    delete world.settings.SIGN_UP
    expect(await outcome(world.verifyCode(UNKNOWN, code))).toBe("wrongCode")
    expect(await accounts()).toBe(1)
  })

  test("makes one account for an address, also in a race", async () => {
    const spellings = [UNKNOWN, " Nobody@example.com", "NOBODY@EXAMPLE.COM"]
    const uids = await Promise.all(spellings.map((email) => createAccount(world.runtime, email)))
    expect(new Set(uids).size).toBe(1)
    expect(await accounts()).toBe(2)
  })
})
