import {
  DarkTheme,
  NavigationContainer,
  type Theme,
  useNavigationContainerRef,
} from "@react-navigation/native"
import { createNativeStackNavigator } from "@react-navigation/native-stack"
import { autorun } from "mobx"
import { type ReactNode, useEffect, useState } from "react"
import { enableScreens } from "react-native-screens"
import { CrashGuard } from "@/components/CrashGuard"
import { useNodpost } from "@/hooks/contexts"
import { colors } from "@/theme"
import { LAZY_SCREENS } from "./lazyScreens"
import { PostedQuestion } from "./PostedQuestion"
import type { StackRoutes } from "./routes"
import { TabNavigator } from "./TabNavigator"

// Takes the tabs that aren't showing out of the keyboard's and the screen reader's way.
enableScreens()

const Stack = createNativeStackNavigator<StackRoutes>()

const THEME: Theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.ground } }

/** One element for good, so that the container's becoming ready doesn't render it again. */
const SCREENS = (
  <Stack.Navigator
    screenOptions={{ headerShown: false }}
    screenLayout={({ children, route, navigation }) => (
      <CrashGuard onBack={route.name === "Tabs" ? undefined : navigation.goBack}>
        {children}
      </CrashGuard>
    )}
  >
    <Stack.Screen name="Tabs" component={TabNavigator} />
    <Stack.Screen name="Draft" getComponent={LAZY_SCREENS.Draft} />
    <Stack.Screen name="Story" getComponent={LAZY_SCREENS.Story} />
    <Stack.Screen name="NewPost" getComponent={LAZY_SCREENS.NewPost} />
    <Stack.Screen name="Scheduled" getComponent={LAZY_SCREENS.Scheduled} />
    <Stack.Screen name="Unpublished" getComponent={LAZY_SCREENS.Unpublished} />
    <Stack.Screen name="Notes" getComponent={LAZY_SCREENS.Notes} />
    <Stack.Screen name="Figures" getComponent={LAZY_SCREENS.Figures} />
    <Stack.Screen name="Settings" getComponent={LAZY_SCREENS.Settings} />
  </Stack.Navigator>
)

export function SignedInNavigator(): ReactNode {
  const { review } = useNodpost().state
  const container = useNavigationContainerRef<StackRoutes>()
  const [ready, setReady] = useState(false)

  useEffect(
    () =>
      autorun(() => {
        if (!ready || !review.draftToOpen) return
        container.navigate(review.screenToOpen, { draftId: review.draftToOpen })
        review.askToOpen(undefined)
      }),
    [container, ready, review],
  )

  return (
    <NavigationContainer
      ref={container}
      theme={THEME}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    >
      {SCREENS}
      {ready && <PostedQuestion />}
    </NavigationContainer>
  )
}
