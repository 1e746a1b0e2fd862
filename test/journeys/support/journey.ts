import { randomUUID } from "node:crypto"
import { setTimeout as pause } from "node:timers/promises"
import { expect, test as base } from "@playwright/test"
import { EMULATOR_PORTS, LOOPBACK } from "@dev/addresses"
import { devDependencies } from "@dev/functions/dependencies"
import { MINUTE_MS, nextMidnight, SECOND_MS } from "@domain/utils/days"
import type { Store } from "@functions/platform/store/store"
import { askDesk } from "./desk"
import { type Mode, Phone } from "./Phone"

export { expect }

interface Fixtures {
  mode: Mode
  /** A freshly seeded account. */
  owner: { uid: string; email: string }
  /** The app, signed out. */
  phone: Phone
  /** The app, signed in and showing Today. */
  app: Phone
}

export const newAddress = () => `${randomUUID().slice(0, 8)}@example.com`

export const test = base.extend<Fixtures, { store: Store }>({
  mode: ["hosted", { option: true }],

  // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern
  store: [({}, give) => give(devDependencies({}).store), { scope: "worker" }],

  owner: async ({ timezoneId: timeZone, locale }, give, info) => {
    // The seed is dated from today, so no journey may run across midnight.
    const untilMidnight = nextMidnight(new Date(), timeZone!).getTime() - Date.now()
    if (untilMidnight < MINUTE_MS) {
      info.slow()
      await pause(untilMidnight + SECOND_MS)
    }
    const email = newAddress()
    const { uid } = await askDesk("owner", { email, timeZone, language: locale?.slice(0, 2) })
    await give({ uid, email })
  },

  phone: async ({ page, context, mode, locale }, give) => {
    const errors: string[] = []
    const requests: URL[] = []
    context.on("weberror", (crash) => errors.push(String(crash.error())))
    context.on("console", (message) => {
      // Chromium itself logs every refusal and every request made while offline.
      const isChromiums = message.text().startsWith("Failed to load resource")
      if (message.type() === "error" && !isChromiums) errors.push(message.text())
    })
    context.on("request", (request) => requests.push(new URL(request.url())))

    await page.goto("/")
    await give(new Phone(page, locale))

    expect(errors, "console errors").toEqual([])
    const elsewhere = requests
      .filter(({ hostname }) => hostname && hostname !== LOOPBACK)
      // When its connection breaks, Firestore's browser client tests the network with this picture.
      .filter(({ pathname }) => pathname !== "/images/cleardot.gif")
    expect(elsewhere.map(String), "requests to other hosts").toEqual([])
    if (mode === "hosted") return
    const firebasePorts: number[] = Object.values(EMULATOR_PORTS)
    const toFirebase = requests.filter(({ port }) => firebasePorts.includes(Number(port)))
    expect(toFirebase.map(String), "requests to Firebase").toEqual([])
  },

  app: async ({ phone, owner, mode }, give) => {
    await phone.signIn(owner.email, mode)
    await expect(phone.page.getByRole("checkbox")).toHaveCount(3)
    await give(phone)
  },
})
