import { createBottomTabNavigator } from "@react-navigation/bottom-tabs"
import type { ReactNode } from "react"
import { CrashGuard } from "@/components/CrashGuard"
import { useList } from "@/hooks/useList"
import { useScope } from "@/hooks/useProjects"
import { usePlan } from "@/screens/PlanScreen/planDays"
import { TodayScreen } from "@/screens/TodayScreen/TodayScreen"
import { AfterFirstPaint } from "./AfterFirstPaint"
import { LAZY_SCREENS } from "./lazyScreens"
import type { TabRoutes } from "./routes"
import { TabBar } from "./TabBar"

const Tabs = createBottomTabNavigator<TabRoutes>()

/** Loads the plan without its screen, so that it is there when the network has gone. */
function PlanLoader(): ReactNode {
  usePlan()
  useList("notes", { scope: useScope() })
  return null
}

export function TabNavigator(): ReactNode {
  return (
    <>
      <AfterFirstPaint>
        <PlanLoader />
      </AfterFirstPaint>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <CrashGuard>{children}</CrashGuard>}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tabs.Screen name="Today" component={TodayScreen} />
        <Tabs.Screen name="Approvals" getComponent={LAZY_SCREENS.Approvals} />
        <Tabs.Screen name="Chat" getComponent={LAZY_SCREENS.Chat} />
        <Tabs.Screen name="Plan" getComponent={LAZY_SCREENS.Plan} />
      </Tabs.Navigator>
    </>
  )
}
