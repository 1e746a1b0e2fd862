import { createBottomTabNavigator } from "@react-navigation/bottom-tabs"
import type { ReactNode } from "react"
import { CrashGuard } from "@/components/CrashGuard"
import { ApprovalsScreen } from "@/screens/ApprovalsScreen/ApprovalsScreen"
import { ChatScreen } from "@/screens/ChatScreen/ChatScreen"
import { usePlan } from "@/screens/PlanScreen/planDays"
import { PlanScreen } from "@/screens/PlanScreen/PlanScreen"
import { TodayScreen } from "@/screens/TodayScreen/TodayScreen"
import type { TabRoutes } from "./routes"
import { TabBar } from "./TabBar"

const Tabs = createBottomTabNavigator<TabRoutes>()

/** Loads the plan without its screen, so that it is there when the network has gone. */
function PlanLoader(): ReactNode {
  usePlan()
  return null
}

export function TabNavigator(): ReactNode {
  return (
    <>
      <PlanLoader />
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <CrashGuard>{children}</CrashGuard>}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tabs.Screen name="Today" component={TodayScreen} />
        <Tabs.Screen name="Approvals" component={ApprovalsScreen} />
        <Tabs.Screen name="Chat" component={ChatScreen} />
        <Tabs.Screen name="Plan" component={PlanScreen} />
      </Tabs.Navigator>
    </>
  )
}
