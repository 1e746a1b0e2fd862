import { observable, runInAction } from "mobx"
import { addressesAt } from "../addresses"

export const addresses = addressesAt(location.hostname)

export const pushToken: string = (localStorage.pushToken ??= `browser-${Math.random()}`)

/** What the dev panel does to the phone that this browser tab plays. It lasts through a reload. */
export const phone = observable({
  offline: sessionStorage.offline === "true",
  appClosed: sessionStorage.appClosed === "true",
})

export function setPhone(what: keyof typeof phone, value: boolean): void {
  sessionStorage[what] = value
  runInAction(() => (phone[what] = value))
}

/** Reloads the page, so that nothing is left of the app but what it saved. */
export function closeApp(): void {
  sessionStorage.appClosed = true
  location.reload()
}
