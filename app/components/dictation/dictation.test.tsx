import { fireEvent, screen } from "@testing-library/react-native"
import { Platform } from "react-native"
import { ok } from "@/services/server/outcome"
import { turnApp } from "../../../test/app/appState"
import { refused, UNREACHABLE } from "../../../test/app/MemoryServer"
import { microphone, resetMicrophone } from "../../../test/app/microphone"
import { control, goTo, openApp, pass, settle, shows, tap, type } from "../../../test/app/screens"

const COMPOSER = "Ask your agent"
const HOLD = "Hold the microphone while you speak"
const NOT_UNDERSTOOD = "Could not understand, try again"

const mic = () => control(/^(Dictate|Stop dictating)$/)
const composer = () => screen.getByLabelText(COMPOSER)

async function hold(milliseconds = 2000) {
  fireEvent(mic(), "pressIn")
  await pass(0)
  await pass(milliseconds)
}

async function letGo() {
  fireEvent(mic(), "pressOut")
  fireEvent.press(mic())
  await settle()
}

async function openChat() {
  const phone = await openApp()
  await goTo("Chat")
  return { ...phone, transcribe: phone.server.on.transcribe }
}

beforeEach(resetMicrophone)

// However a take ends, no recording is kept and the microphone is given back.
afterEach(() => {
  const { files, recording, sessionOpen } = microphone
  expect([files.size, recording, sessionOpen]).toEqual([0, false, false])
})

test("holding records, and the transcript joins what was typed without being sent", async () => {
  const { server, transcribe } = await openChat()
  await type(COMPOSER, "Hello.")
  await hold(3000)
  expect(shows("Recording 0:03")).toBe(true)
  await letGo()
  expect(transcribe.mock.calls).toEqual([
    [{ audio: "c291bmQ=", mimeType: "audio/mp4", locale: "en" }],
  ])
  expect(composer()).toHaveDisplayValue("Hello. What is waiting?")
  expect(server.on.sendMessage).not.toHaveBeenCalled()
})

test("it stops at 60 s, and letting go afterwards starts nothing", async () => {
  await openChat()
  await hold(59_900)
  expect(microphone.recording).toBe(true)
  await pass(100)
  expect(microphone.recording).toBe(false)
  await settle()
  await letGo()
  expect(composer()).toHaveDisplayValue("What is waiting?")
  expect(microphone.takes).toBe(1)
})

test("a release before it began, or a short tap, only explains how it works", async () => {
  const { transcribe } = await openChat()
  fireEvent(mic(), "pressIn")
  await letGo()
  expect(shows(HOLD)).toBe(true)
  await hold(200)
  await letGo()
  expect(shows(HOLD)).toBe(true)
  expect(transcribe).not.toHaveBeenCalled()
})

test("the permission prompt records nothing, and a no links to the settings", async () => {
  const { system } = await openChat()
  Object.assign(microphone, { granted: false, prompt: async () => false })
  await hold()
  await tap("Open settings", "link")
  expect(system.openSettings).toHaveBeenCalled()

  microphone.prompt = async () => true
  await hold()
  expect(shows(HOLD)).toBe(true)
  expect(microphone.takes).toBe(0)
})

test("going to the background ends the take and keeps what was said", async () => {
  await openChat()
  await hold()
  await settle(() => turnApp("background"))
  expect(composer()).toHaveDisplayValue("What is waiting?")
})

test("silence, a used-up allowance and a timeout say so, and erase nothing", async () => {
  const { transcribe } = await openChat()
  await type(COMPOSER, "Typed")
  for (const [answer, message] of [
    [ok({ text: "" }), NOT_UNDERSTOOD],
    [refused({ reason: "allowance", allowance: "transcriptionsPerDay" }), /used up/],
    [UNREACHABLE, NOT_UNDERSTOOD],
  ]) {
    transcribe.mockReturnValueOnce(answer)
    await hold()
    await letGo()
    expect(shows(message)).toBe(true)
    expect(composer()).toHaveDisplayValue("Typed")
  }
})

test("a microphone that was busy once works the next time", async () => {
  await openChat()
  microphone.busy = true
  await hold()
  await letGo()
  expect(shows(NOT_UNDERSTOOD)).toBe(true)
  microphone.busy = false
  await hold()
  await letGo()
  expect(composer()).toHaveDisplayValue("What is waiting?")
})

test("a screen reader starts and stops it with a tap", async () => {
  const activate = () =>
    Platform.OS === "ios"
      ? fireEvent(mic(), "accessibilityTap")
      : fireEvent(mic(), "accessibilityAction", { nativeEvent: { actionName: "activate" } })
  await openChat()
  activate()
  await pass(2000)
  expect(mic()).toHaveAccessibleName("Stop dictating")
  activate()
  await settle()
  expect(composer()).toHaveDisplayValue("What is waiting?")
})

test("a wish can be dictated, and a sheet closed in mid-recording sends nothing", async () => {
  const { server } = await openApp()
  await tap(/Review the dough post/)
  await tap("Rewrite")
  await hold()
  await letGo()
  expect(screen.getByLabelText("Your wish")).toHaveDisplayValue("What is waiting?")

  await hold()
  await tap("Close")
  expect(server.on.transcribe).toHaveBeenCalledTimes(1)
})

test("its message ends with a send, and stays out of other threads", async () => {
  const { app } = await openChat()
  for (const leave of [
    () => tap("Send"),
    () => settle(() => app.state.review.chooseScope("bakery")),
  ]) {
    await type(COMPOSER, "Hello")
    await hold(200)
    await letGo()
    expect(shows(HOLD)).toBe(true)
    await leave()
    expect(shows(HOLD)).toBe(false)
  }
})
