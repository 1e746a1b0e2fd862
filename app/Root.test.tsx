import { fireEvent, screen } from "@testing-library/react-native"
import { getLocales } from "expo-localization"
import { MINUTE_MS } from "@domain/utils/days"
import { anAnnouncement } from "../test/app/announcement"
import { turnApp } from "../test/app/appState"
import { refused, UNREACHABLE } from "../test/app/MemoryServer"
import {
  control,
  goTo,
  openApp,
  restart,
  settle,
  show,
  shows,
  tap,
  type,
} from "../test/app/screens"
import { OWNER, TestPhone } from "../test/app/TestPhone"
import { aDraft, aProject, aTask } from "../test/support/rows"
import { ok } from "./services/server/outcome"

jest.mock("./config", () => ({ OPERATOR_LINKS: { privacy: "https://site.example/privacy" } }))

const { title: TASK } = aTask()

describe("Sign-in", () => {
  async function signedOut() {
    const phone = new TestPhone()
    await phone.start()
    await show(phone)
    await type("E-mail", " Owner@Example.com ")
    return phone
  }

  test("tells a wrong code from a server that is away, and leads to Today", async () => {
    const { hosted } = await signedOut()
    hosted.signIn
      .mockResolvedValueOnce(refused({ reason: "wrongCode" }))
      .mockResolvedValueOnce(UNREACHABLE)
    await tap("Send code")
    await type("Code", "111111")
    expect(shows("That code is wrong or has expired. Check it, or send a new one.")).toBe(true)
    await type("Code", "222222")
    expect(shows("Could not sign in, try again")).toBe(true)
    await type("Code", "Your code is 123 456.")
    await settle()
    expect(hosted.signIn).toHaveBeenLastCalledWith("owner@example.com", "123456")
    expect(shows(TASK)).toBe(true)
  })

  test("is at the code step again after a restart, while the code works", async () => {
    const phone = await signedOut()
    await tap("Send code")
    await restart(phone)
    expect(shows(/We sent a mail to owner@example.com/)).toBe(true)

    jest.setSystemTime(Date.now() + 10 * MINUTE_MS)
    await restart(phone)
    expect(screen.getByLabelText("E-mail")).toHaveDisplayValue("owner@example.com")
    expect(phone.hosted.requestCode).toHaveBeenCalledTimes(1)
  })

  test("says how long to wait", async () => {
    const { hosted } = await signedOut()
    for (const [waitSeconds, words] of [
      [5, "1 minute"],
      [841, "15 minutes"],
      [82_000, "23 hours"],
    ]) {
      hosted.requestCode.mockResolvedValueOnce(refused({ reason: "tooManyTries", waitSeconds }))
      await tap("Send code")
      expect(screen.getByRole("alert")).toHaveTextContent(`Too many tries. Try again in ${words}.`)
    }
  })

  test("has a message for each fault of an own server, and keeps its address", async () => {
    const phone = await signedOut()
    const { signIn } = phone.ownServer
    await tap("Own server", "tab")
    await type("Password", "a long password")
    await type("Server address", " Agent.Example.COM:8443/Nodpost/ ")
    for (const [kind, message] of [
      ["unreachable", "Server not reachable"],
      ["notNodpost", "This is not a Nodpost server"],
      ["wrongPassword", "Wrong e-mail or password"],
    ]) {
      signIn.mockResolvedValueOnce({ kind })
      await tap("Sign in")
      expect(screen.getByRole("alert")).toHaveTextContent(message)
    }

    signIn.mockImplementation(async (serverUrl) => ok({ ...OWNER, mode: "self", serverUrl }))
    for (const end of [() => phone.expire(), () => phone.app.sessions.signOut()]) {
      await type("Password", "a long password")
      await tap("Sign in")
      await settle(end)
      await restart(phone)
      expect(screen.getByLabelText("Server address")).toHaveDisplayValue(
        "https://agent.example.com:8443/Nodpost",
      )
    }
  })
})

test("a tick shows at once, and a refusal takes it back with a toast", async () => {
  const { server } = await openApp()
  server.on.tick.mockReturnValueOnce(refused({ reason: "notFound" }))
  fireEvent.press(control(TASK, "checkbox"))
  expect(control(TASK, "checkbox")).toBeChecked()
  expect(shows(/· 0 minutes/)).toBe(true)
  await settle()
  expect(control(TASK, "checkbox")).not.toBeChecked()
  expect(shows("Could not save that tick")).toBe(true)
  expect(server.on.approveDraft).not.toHaveBeenCalled()
})

describe("with no network", () => {
  test("a restart shows the saved lists with their age, until the server is back", async () => {
    const phone = await openApp()
    await settle(() => phone.setNetwork(false))
    await restart(phone)
    expect(shows(TASK)).toBe(true)
    await goTo("Approvals")
    await settle(() => phone.state.review.chooseScope("bakery"))
    expect(shows("Offline · as of 09:00")).toBe(true)
    expect(control("Approve")).toBeDisabled()

    await settle(() => phone.setNetwork(true))
    expect(shows(/Offline/)).toBe(false)
    expect(control("Approve")).toBeEnabled()
  })

  test("a list that was never loaded doesn't pass for an empty one", async () => {
    await openApp((phone) => phone.setNetwork(false))
    expect(shows("Not loaded yet")).toBe(true)
    expect(shows("Nothing needs you today.")).toBe(false)
  })
})

test("a tap on a notification opens its draft from a cold start, in any project", async () => {
  const phone = await TestPhone.signedIn(({ server }) =>
    server.put("projects", aProject({ id: "bikes" })),
  )
  phone.state.review.chooseScope("bikes")
  await phone.start()
  await phone.push.press("open", anAnnouncement())
  await show(phone)
  expect(screen.getByLabelText("Your post")).toHaveDisplayValue(aDraft().text)
})

describe("Settings", () => {
  const notify = /Notify me/

  test("asks for permission on turning notifications on, and doesn't wait for a token", async () => {
    const { push } = await openApp()
    const register = jest.spyOn(push, "register").mockReturnValue(new Promise(() => {}))
    await tap("Settings")
    expect(register).not.toHaveBeenCalled()
    await tap(notify, "switch")
    expect(register).toHaveBeenCalledTimes(1)
    expect(control(notify, "switch")).toBeChecked()
    expect(control("Approve from notification", "switch")).not.toBeChecked()
  })

  test("says when the system has them off, leads there, and notices the change", async () => {
    const { push, system } = await openApp((phone) => (phone.push.answer = "denied"))
    await tap("Settings")
    await tap(/Off in system settings/, "switch")
    expect(system.openSettings).toHaveBeenCalled()
    expect(control(notify, "switch")).not.toBeChecked()

    push.answer = "granted"
    await settle(() => turnApp("active"))
    expect(control(notify, "switch")).toBeChecked()
  })

  test("links to deleting the account in the app's language, and to the operator's pages", async () => {
    const { state, system } = await openApp()
    await tap("Settings")
    await settle(() => state.language.choose("de"))
    await tap("Konto löschen", "link")
    await tap("Datenschutz", "link")
    expect(system.openLink.mock.calls.flat()).toEqual([
      "https://site.example/?lang=de#/delete-account",
      "https://site.example/privacy",
    ])
    expect(shows("Impressum")).toBe(false)
  })

  test("warns of what is unsent before signing out", async () => {
    const phone = await openApp()
    await settle(() => phone.setNetwork(false))
    await settle(() => phone.state.edits.write(aDraft(), "Mine"))
    await tap(TASK, "checkbox")
    await tap("Settings")
    await tap("Sign out")
    expect(shows(/1 unsent tick, 1 edited draft/)).toBe(true)
    await tap("Sign out")
    expect(screen.getByLabelText("E-mail")).toHaveDisplayValue("")
  })
})

test("a change of the system's language changes dates, plurals, titles and labels", async () => {
  const translations = { de: "Beitrag prüfen", en: "Review the post" }
  const { server } = await openApp((phone) =>
    phone.server.put("tasks", aTask({ minutes: 1, translations })),
  )
  jest.mocked(getLocales).mockReturnValue([{ languageCode: "fr" }, { languageCode: "de" }])
  await settle(() => turnApp("active"))
  expect(shows("Donnerstag, 7. Januar · 1 Minute")).toBe(true)
  expect(shows("Beitrag prüfen")).toBe(true)
  expect(control("Freigaben, 1 Entwurf wartet", "tab")).toBeOnTheScreen()

  await settle(() => {
    server.put("tasks", aTask({ id: "second" }))
    server.put("drafts", aDraft({ id: "second" }))
  })
  expect(shows(/· 6 Minuten$/)).toBe(true)
  expect(control("Freigaben, 2 Entwürfe warten", "tab")).toBeOnTheScreen()
})

test("neither a crashing screen nor a malformed row takes the app down", async () => {
  await openApp(({ server }) => server.put("drafts", { id: "broken", status: "waiting", text: 7 }))
  const fault = jest
    .spyOn(jest.requireActual("./screens/PlanScreen/planDays"), "planDays")
    .mockImplementation(() => {
      throw new Error("A fault in the plan")
    })
  await goTo("Plan")
  expect(shows("Something went wrong here")).toBe(true)
  fault.mockRestore()
  jest.mocked(console.error).mockClear()

  await goTo("Approvals")
  expect(shows("Waiting 1")).toBe(true)
  await goTo("Plan")
  await tap("Try again")
  expect(screen.getAllByText("Nothing planned")).toHaveLength(7)
})
