import { hide as hideSplash } from "expo-splash-screen"
import { StatusBar } from "expo-status-bar"
import { observer } from "mobx-react-lite"
import { type ReactNode, useEffect } from "react"
import { AppProviders } from "@/components/AppProviders"
import { ToastTimer } from "@/components/Toast"
import { NodpostContext, ServerContext } from "@/hooks/contexts"
import { useAwaited } from "@/hooks/useAwaited"
import type { Nodpost } from "@/launch"
import { SignedInNavigator } from "@/navigators/SignedInNavigator"
import { SignInScreen } from "@/screens/SignInScreen/SignInScreen"

const Screens = observer(function Screens({ app }: { app: Nodpost }): ReactNode {
  const { workspace } = app.sessions
  useEffect(() => {
    hideSplash()
    // An effect can run ahead of the paint.
    const timer = setTimeout(() => void app.sessions.goLive())
    return () => clearTimeout(timer)
  }, [app])
  return (
    <NodpostContext value={app}>
      {workspace ? (
        <ServerContext value={workspace.server}>
          <SignedInNavigator />
        </ServerContext>
      ) : (
        <SignInScreen />
      )}
      <ToastTimer />
    </NodpostContext>
  )
})

export function Root({ launching }: { launching: Promise<Nodpost> }): ReactNode {
  const app = useAwaited(launching)
  return (
    <AppProviders>
      <StatusBar style="light" />
      {app && <Screens app={app} />}
    </AppProviders>
  )
}
