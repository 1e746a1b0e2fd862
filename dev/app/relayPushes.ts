import { SECOND_MS } from "@domain/utils/days"
import type { DeliveredPush } from "../standIns/pushGateway"
import type { FakePush } from "./FakePush"
import { addresses, phone } from "./simulatedPhone"

/**
 * Plays the phone's system: forwards what the stand-in gateway was sent to this browser, once each,
 * and shows reminders at their time.
 */
export function relayPushes(push: FakePush): void {
  async function relay(): Promise<void> {
    if (!push.registered || phone.offline || !navigator.onLine) return
    const pushes: DeliveredPush[] = await (await fetch(`${addresses.desk}/pushes`)).json()
    for (const { id, token, announcement } of pushes.reverse()) {
      const mark = `delivered ${id}`
      if (token !== push.token || !announcement || localStorage[mark]) continue
      localStorage[mark] = true
      await push.receive(announcement)
    }
  }

  push.isAppClosed = () => phone.appClosed
  setInterval(() => {
    push.ring()
    relay().catch(console.warn)
  }, SECOND_MS)
}
