import { act, fireEvent, render, screen } from "@testing-library/react-native"
import { Root } from "@/Root"
import { timing } from "@/theme"
import { TestPhone } from "./TestPhone"

type Name = string | RegExp

/** Long enough for an answer to reach the screen, and shorter than a double tap. */
const MOMENT_MS = 50

export function pass(milliseconds = MOMENT_MS) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds))
}

/** Does something, lets the screen follow, and waits until its buttons take taps again. */
export async function settle(something?: () => unknown) {
  await act(async () => void (await something?.()))
  await pass()
  await pass()
  await pass(timing.settle)
}

export async function show(phone: TestPhone) {
  render(<Root launching={Promise.resolve(phone.app)} />)
  await settle()
}

export async function openApp(prepare?: (phone: TestPhone) => void) {
  const phone = await TestPhone.signedIn(prepare)
  await show(phone)
  return phone
}

export async function restart(phone: TestPhone) {
  screen.unmount()
  await phone.start()
  await show(phone)
}

/** The last one of that name, since a sheet lies over its screen. */
export function control(name: Name, role = "button") {
  return screen.getAllByRole(role, { name }).at(-1)
}

export async function tap(name: Name, role = "button") {
  fireEvent.press(control(name, role))
  await settle()
}

export function goTo(tab: string) {
  return tap(new RegExp(`^${tab}`), "tab")
}

export async function type(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text)
  await pass()
}

export function shows(text: Name) {
  return screen.queryAllByText(text).length > 0
}

export function offers(name: Name) {
  return screen.queryAllByRole("button", { name }).length > 0
}
