import { QueryClient, QueryClientProvider } from "@tanstack/react-query"
import { observer } from "mobx-react-lite"
import type { ReactNode } from "react"
import { Screen } from "@/components"
import { AppProviders } from "@/components/AppProviders"
import { ServerContext } from "@/hooks/contexts"
import { useAwaited } from "@/hooks/useAwaited"
import { useRoute } from "./hooks/useRoute"
import type { Site } from "./launchSite"
import { StopMailPage } from "./pages/StopMailPage"
import { WelcomePage } from "./pages/WelcomePage/WelcomePage"
import { SignedInPages } from "./SignedInPages"

/** For answers that are the same for every owner, such as the list of countries. */
const queryClient = new QueryClient()

const Pages = observer(function Pages({ site }: { site: Site }): ReactNode {
  const { stopMailToken } = useRoute()
  if (stopMailToken) return <StopMailPage site={site} token={stopMailToken} />
  if (!site.signedIn) return <WelcomePage site={site} />
  return (
    <ServerContext value={site.signedIn.server}>
      <SignedInPages site={site} identity={site.signedIn.identity} />
    </ServerContext>
  )
})

export function SiteRoot({ launching }: { launching: Promise<Site> }): ReactNode {
  const site = useAwaited(launching)
  return (
    <AppProviders>
      <QueryClientProvider client={queryClient}>
        <Screen>{site && <Pages site={site} />}</Screen>
      </QueryClientProvider>
    </AppProviders>
  )
}
