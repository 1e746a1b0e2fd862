import { registerRootComponent } from "expo"
import { observer } from "mobx-react-lite"
import type { ReactNode } from "react"
import { InteractionManager, useWindowDimensions } from "react-native"
import { launch, type Nodpost } from "@/launch"
import { Root } from "@/Root"
import { BareNavigators } from "./BareNavigators"
import { BareView } from "./BareView"
import { browserServices } from "./browserServices"
import { DevPanel } from "./DevPanel"
import { FakePush } from "./FakePush"
import { HomeScreen } from "./HomeScreen"
import { NotificationTray } from "./NotificationTray"
import { relayPushes } from "./relayPushes"
import { phone, pushToken } from "./simulatedPhone"
import { SystemDialog } from "./SystemDialog"

/** From this width on, `public/index.html` keeps the app as narrow as a phone. */
const WIDE = 800

// Without a deadline, a list adds rows only in an idle callback, which Chromium can hold back for good.
InteractionManager.setDeadline(16)

const push = new FakePush(pushToken)

const Preview = observer(function Preview({
  launching,
}: {
  launching: Promise<Nodpost>
}): ReactNode {
  return (
    <>
      {phone.appClosed ? <HomeScreen /> : <Root launching={launching} />}
      <NotificationTray push={push} />
      <SystemDialog />
      {useWindowDimensions().width >= WIDE && <DevPanel launching={launching} push={push} />}
    </>
  )
})

if (location.search === "?bare") {
  registerRootComponent(BareView)
} else if (location.search === "?navigators") {
  registerRootComponent(BareNavigators)
} else {
  relayPushes(push)
  // A closed app launches too, as one does that a notification wakes: with no screen.
  const launching = launch(browserServices(push))
  // A phone keeps its token and its reminders while the app is closed. This page must get them again.
  if (phone.appClosed) void launching.then(({ sessions }) => sessions.goLive())
  registerRootComponent(() => <Preview launching={launching} />)
}
