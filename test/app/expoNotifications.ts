// Stands in for expo-notifications, which needs a phone even to be imported.

export const ALLOWED = { status: "granted", granted: true, canAskAgain: true }

const untouched = () => ({
  permission: { status: "undetermined", granted: false, canAskAgain: true },
  lastResponse: null,
  shown: new Map<string, object>(),
  scheduled: new Map<string, { content: object; timer: ReturnType<typeof setTimeout> }>(),
})

/** The system's notification centre. */
export const centre = untouched()

export function resetCentre() {
  Object.assign(centre, untouched())
}

export const AndroidImportance = { LOW: 4, DEFAULT: 5, HIGH: 6 }
export const SchedulableTriggerInputTypes = { DATE: "date" }

export const scheduleNotificationAsync = jest.fn(async ({ identifier, content, trigger }) => {
  await cancelScheduledNotificationAsync(identifier)
  function show() {
    centre.scheduled.delete(identifier)
    centre.shown.set(identifier, content)
  }
  if (!trigger?.date) return show()
  centre.scheduled.set(identifier, { content, timer: setTimeout(show, trigger.date - Date.now()) })
})

export async function cancelScheduledNotificationAsync(identifier: string) {
  clearTimeout(centre.scheduled.get(identifier)?.timer)
  centre.scheduled.delete(identifier)
}

export const getAllScheduledNotificationsAsync = async () =>
  [...centre.scheduled].map(([identifier, { content }]) => ({ identifier, content }))
export const getPresentedNotificationsAsync = async () =>
  [...centre.shown].map(([identifier, content]) => ({ request: { identifier, content } }))
export const dismissAllNotificationsAsync = async () => centre.shown.clear()
export const unregisterForNotificationsAsync = async () => {}

/** Takes a moment, as Android's broadcast does. */
export async function dismissNotificationAsync(identifier: string) {
  await new Promise((done) => setTimeout(done, 10))
  centre.shown.delete(identifier)
}

export const getLastNotificationResponse = () => centre.lastResponse
export const clearLastNotificationResponse = () => (centre.lastResponse = null)
export const getPermissionsAsync = async () => centre.permission
export const requestPermissionsAsync = jest.fn(async () => (centre.permission = ALLOWED))
export const getDevicePushTokenAsync = jest.fn(async () => ({ data: "own" }))
export const addNotificationResponseReceivedListener = jest.fn()
export const setNotificationHandler = jest.fn()
export const registerTaskAsync = async () => null
export const setNotificationChannelAsync = jest.fn()
export const setNotificationCategoryAsync = jest.fn()
