// Stands in for expo-notifications, which needs a phone even to be imported.

export const ALLOWED = { status: "granted", granted: true, canAskAgain: true }

const untouched = () => ({
  permission: { status: "undetermined", granted: false, canAskAgain: true },
  lastResponse: null,
  shown: new Map<string, object>(),
  scheduled: new Map<string, ReturnType<typeof setTimeout>>(),
})

/** The system's notification centre. */
export const centre = untouched()

export function resetCentre() {
  Object.assign(centre, untouched())
}

export const AndroidImportance = { DEFAULT: 5 }
export const SchedulableTriggerInputTypes = { TIME_INTERVAL: "timeInterval" }

export const scheduleNotificationAsync = jest.fn(async ({ identifier, content, trigger }) => {
  const show = () => centre.shown.set(identifier, content)
  if (trigger?.seconds) centre.scheduled.set(identifier, setTimeout(show, trigger.seconds * 1000))
  else show()
})

export async function cancelScheduledNotificationAsync(identifier: string) {
  clearTimeout(centre.scheduled.get(identifier))
}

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
