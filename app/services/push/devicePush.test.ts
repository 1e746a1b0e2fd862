import * as Notifications from "expo-notifications"
import { defineTask } from "expo-task-manager"
import { Platform } from "react-native"
import {
  announcementData,
  NOTIFICATION_CATEGORY,
  readAnnouncement,
  STORY_CATEGORY,
} from "@domain/push"
import { HOUR_MS, later } from "@domain/utils/days"
import { anAnnouncement } from "../../../test/app/announcement"
import { turnApp } from "../../../test/app/appState"
import { TestPhone } from "../../../test/app/TestPhone"
import { aDraft, NOW } from "../../../test/support/rows"
import { deviceNotifier } from "./deviceNotifier"
import { devicePush } from "./devicePush"
import { APPROVE_ACTION } from "./notificationLabels"

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }))
jest.mock("expo-notifications", () => jest.requireActual("../../../test/app/expoNotifications"))

const { centre, resetCentre, ALLOWED } = jest.requireMock("expo-notifications")
const system = jest.mocked(Notifications)
const onAndroid = Platform.OS === "android"
const pass = (milliseconds = 100) => jest.advanceTimersByTimeAsync(milliseconds)

beforeEach(resetCentre)

const start = (phone, appState = "active") =>
  phone.start(appState, () => ({ push: devicePush(), notifier: deviceNotifier }))

async function notifying() {
  const phone = await TestPhone.signedIn()
  phone.state.notifications.enable("this-phone")
  centre.permission = ALLOWED
  await start(phone)
  return phone
}

const parsed = (announcement) => ({ data: announcementData(announcement) })
const asText = (announcement) => ({ dataString: JSON.stringify(announcementData(announcement)) })

function press(actionIdentifier: string, content = parsed(anAnnouncement()), date = 1) {
  return { actionIdentifier, notification: { date, request: { identifier: "dough", content } } }
}

const tellListener = (response) =>
  system.addNotificationResponseReceivedListener.mock.lastCall[0](response)
const runTask = (data) => jest.mocked(defineTask).mock.lastCall[1]({ data })

/** Android tells the task, and the listener as well. iOS has no task. */
function pressApprove() {
  if (onAndroid) void runTask(press(APPROVE_ACTION, asText(anAnnouncement())))
  tellListener(press(APPROVE_ACTION))
  return pass()
}

/** Returns whether the system was told to show it. */
async function pushToOpenApp(announcement) {
  const { handleNotification } = system.setNotificationHandler.mock.lastCall[0]
  const request = { trigger: { type: "push" }, content: parsed(announcement) }
  const { shouldShowBanner, shouldShowList } = await handleNotification({ request })
  if (onAndroid) await runTask({ notification: null, data: asText(announcement) })
  await pass()
  return shouldShowBanner || shouldShowList
}

describe("a press", () => {
  test("that starts the app and is seen in every way makes one call", async () => {
    const phone = await notifying()
    await phone.app.services.notifier.show(anAnnouncement())
    centre.lastResponse = press(APPROVE_ACTION)
    const starting = start(phone, "background")
    if (onAndroid) void runTask(press(APPROVE_ACTION, asText(anAnnouncement())))
    tellListener(press(APPROVE_ACTION))
    await starting
    await pass(120_000)

    expect(phone.server.on.approveDraft.mock.calls).toEqual([[{ draftId: "dough", revision: 1 }]])
    expect(centre.shown.size).toBe(0)
  })

  test("is handled from what alone reaches a killed app, and not again at the next start", async () => {
    const phone = await notifying()
    if (!onAndroid) centre.lastResponse = press(APPROVE_ACTION)
    await start(phone, "background")
    if (onAndroid) void runTask(press(APPROVE_ACTION, asText(anAnnouncement())))
    await pass()
    await start(phone)
    await pass()
    expect(phone.server.on.approveDraft).toHaveBeenCalledTimes(1)
  })

  test("leaves its notice standing, which opens the draft and has no Approve", async () => {
    const phone = await notifying()
    phone.state.edits.write(aDraft(), "Mine")
    await pressApprove()
    const notice = centre.shown.get("dough")
    expect(notice.title).toBe("Not approved")
    expect(notice.categoryIdentifier).toBeUndefined()

    tellListener(press("expo.modules.notifications.actions.DEFAULT", notice, 2))
    await pass()
    expect(phone.state.review.draftToOpen).toBe("dough")
    expect(phone.server.on.approveDraft).not.toHaveBeenCalled()
  })

  test("that the app never gets to finish is reported by the system", async () => {
    const phone = await notifying()
    phone.server.on.approveDraft.mockReturnValueOnce(new Promise(() => {}))
    await pressApprove()
    expect(centre.shown.size).toBe(0)
    await pass(60_000)
    expect(centre.shown.get("dough").title).toBe("Approval not confirmed")
  })
})

describe("a push to the open app", () => {
  test("is shown once, with Approve only where the draft allows it", async () => {
    await notifying()
    expect(await pushToOpenApp(anAnnouncement())).toBe(false)
    await pushToOpenApp(anAnnouncement({ draftId: "reply", approvable: false }))
    expect(system.scheduleNotificationAsync).toHaveBeenCalledTimes(2)
    expect(centre.shown.get("dough")).toMatchObject({
      body: aDraft().text,
      categoryIdentifier: NOTIFICATION_CATEGORY,
    })
    expect(centre.shown.get("reply").categoryIdentifier).toBeUndefined()
  })

  test("is shown by nobody when it is for another user", async () => {
    await notifying()
    expect(await pushToOpenApp(anAnnouncement({ userId: "neighbour" }))).toBe(false)
    expect(centre.shown.size).toBe(0)
  })

  test("doesn't keep the app's own notifications from showing", async () => {
    await notifying()
    const { handleNotification } = system.setNotificationHandler.mock.lastCall[0]
    const request = { trigger: onAndroid ? { type: "channel" } : null, content: {} }
    expect(await handleNotification({ request })).toMatchObject({ shouldShowBanner: true })
  })
})

describe("permission", () => {
  test("is not asked for at launch or on return, whether notifications are off or on", async () => {
    await start(await TestPhone.signedIn())
    const phone = await notifying()
    turnApp("active")
    await pass()
    expect(system.requestPermissionsAsync).not.toHaveBeenCalled()
    expect(phone.server.rows("devices")).toMatchObject([
      { deviceToken: "own", platform: Platform.OS },
    ])
  })

  test.each([
    ["iOS before it has asked", "undetermined", false, true, "undetermined"],
    ["Android 13 before it has asked", "denied", false, true, "undetermined"],
    ["a no", "denied", false, false, "denied"],
    ["Android with the permission held but switched off", "denied", true, true, "denied"],
    ["a yes", "granted", true, true, "granted"],
  ])("is read right for %s", async (_name, status, granted, canAskAgain, expected) => {
    centre.permission = { status, granted, canAskAgain }
    expect(await deviceNotifier.permission()).toBe(expected)
  })

  test("counts though the system gives no token", async () => {
    system.getDevicePushTokenAsync.mockRejectedValueOnce(new Error("No googleServicesFile"))
    expect(await devicePush().register()).toEqual({ permission: "granted", token: "" })
    expect(system.requestPermissionsAsync).toHaveBeenCalledTimes(1)
  })
})

test("Approve needs the phone unlocked, opens the app only on iOS, and follows the language", async () => {
  const phone = await notifying()
  phone.state.language.choose("de")
  await pass()
  const options = { opensAppToForeground: !onAndroid, isAuthenticationRequired: true }
  expect(system.setNotificationCategoryAsync.mock.calls.slice(-2)).toEqual([
    [NOTIFICATION_CATEGORY, [{ identifier: APPROVE_ACTION, buttonTitle: "Freigeben", options }]],
    [STORY_CATEGORY, [{ identifier: APPROVE_ACTION, buttonTitle: "Alle freigeben", options }]],
  ])
})

test("a background press that the app learns of only at a later start approves nothing", async () => {
  const phone = await notifying()
  centre.lastResponse = press("approve")
  await start(phone)
  await pass()
  expect(phone.server.on.approveDraft).not.toHaveBeenCalled()
  // Android has left the notification standing.
  expect(phone.state.review.draftToOpen).toBe(onAndroid ? undefined : "dough")
})

test("a push that the system showed is withdrawn on return, if its draft was handled", async () => {
  const phone = await notifying()
  centre.shown.set("the-system's-id", parsed(anAnnouncement()))
  turnApp("active")
  await pass()
  expect(centre.shown.size).toBe(1)
  phone.server.put("drafts", { id: "dough", status: "dropped" })
  await pass()
  expect(centre.shown.size).toBe(0)
})

test("at night a notification has no sound, and on Android the channel without one", async () => {
  await notifying()
  jest.setSystemTime(later(NOW, 13 * HOUR_MS))
  await pushToOpenApp(anAnnouncement())
  expect(system.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    content: { sound: false },
    trigger: onAndroid ? { channelId: "night" } : null,
  })
})

test("the system gets the 60 nearest reminders, and loses those that are stopped or signed out of", async () => {
  const phone = await notifying()
  const posts = Array.from({ length: 70 }, (_, index) =>
    aDraft({
      id: `post${index}`,
      channelType: "manual",
      status: "approved",
      scheduledAt: later(NOW, (index + 1) * HOUR_MS).toISOString(),
    }),
  )
  const scheduledIds = () =>
    [...centre.scheduled.values()].map(({ content }) => readAnnouncement(content.data).draftId)
  phone.server.put("drafts", ...posts)
  await pass()
  phone.server.put("drafts", { id: "post0", status: "failed" })
  await pass()
  expect(scheduledIds()).toEqual(posts.slice(1, 61).map(({ id }) => id))

  await pass(2 * HOUR_MS)
  expect([...centre.shown.values()]).toMatchObject([
    { title: "Time to post on Mastodon", sound: true },
  ])
  await phone.app.sessions.signOut()
  expect(scheduledIds()).toEqual([])
})
