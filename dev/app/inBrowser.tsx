import { registerRootComponent } from "expo"
import { observer } from "mobx-react-lite"
import type { ReactNode } from "react"
import { useWindowDimensions } from "react-native"
import { launch } from "@/launch"
import { Root } from "@/Root"
import { browserServices } from "./browserServices"
import { DevPanel } from "./DevPanel"
import { FakePush } from "./FakePush"
import { HomeScreen } from "./HomeScreen"
import { NotificationTray } from "./NotificationTray"
import { phone, pushToken } from "./pretendPhone"
import { relayPushes } from "./relayPushes"

/** From this width on, `public/index.html` keeps the app as narrow as a phone. */
const WIDE = 800

const push = new FakePush(pushToken)
relayPushes(push)
// A closed app launches too, as one does that a notification wakes: with no screen.
const launching = launch(browserServices(push))

const Preview = observer(function Preview(): ReactNode {
  return (
    <>
      {phone.appClosed ? <HomeScreen /> : <Root launching={launching} />}
      <NotificationTray push={push} />
      {useWindowDimensions().width >= WIDE && <DevPanel launching={launching} />}
    </>
  )
})

registerRootComponent(Preview)
