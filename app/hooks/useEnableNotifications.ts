import { randomUUID } from "expo-crypto"
import { useNodpost } from "./contexts"
import { useObserved } from "./useObserved"

interface NotificationSwitch {
  on: boolean
  /** The system's settings forbid them. */
  denied: boolean
  /** Asks for permission, or opens the system's settings where it was denied before. */
  enable: () => Promise<void>
  /** True the first time that it is called while they are off: the moment to offer them. */
  takeOffer: () => boolean
}

export function useEnableNotifications(): NotificationSwitch {
  const { services, state } = useNodpost()
  const { notifications } = state
  const denied = useObserved(() => notifications.permission === "denied")
  const on = useObserved(() => notifications.enabled) && !denied

  async function enable(): Promise<void> {
    // The wish is kept even if denied, so that allowing it in the system's settings is enough.
    notifications.enable(randomUUID())
    const access = await services.push.register()
    notifications.setAccess(access)
    if (denied && access.permission === "denied") await services.system.openSettings()
  }

  return { on, denied, enable, takeOffer: () => !on && notifications.takeOffer() }
}
