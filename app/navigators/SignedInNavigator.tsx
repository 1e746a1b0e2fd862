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
import { DraftScreen } from "@/screens/DraftScreen/DraftScreen"
import { FiguresScreen } from "@/screens/FiguresScreen/FiguresScreen"
import { NewPostScreen } from "@/screens/NewPostScreen/NewPostScreen"
import { NotesScreen } from "@/screens/NotesScreen/NotesScreen"
import { ScheduledScreen } from "@/screens/ScheduledScreen/ScheduledScreen"
import { SettingsScreen } from "@/screens/SettingsScreen/SettingsScreen"
import { StoryScreen } from "@/screens/StoryScreen/StoryScreen"
import { UnpublishedScreen } from "@/screens/UnpublishedScreen/UnpublishedScreen"
import { colors } from "@/theme"
import { PostedQuestion } from "./PostedQuestion"
import type { StackRoutes } from "./routes"
import { TabNavigator } from "./TabNavigator"

// Takes the tabs that aren't showing out of the keyboard's and the screen reader's way.
enableScreens()

const Stack = createNativeStackNavigator<StackRoutes>()

const THEME: Theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.ground } }

export function SignedInNavigator(): ReactNode {
  const { review } = useNodpost().state
  const container = useNavigationContainerRef<StackRoutes>()
  const [ready, setReady] = useState(false)

  useEffect(
    () =>
      autorun(() => {
        if (!ready || !review.draftToOpen) return
        container.navigate("Draft", { draftId: review.draftToOpen })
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
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children, route, navigation }) => (
          <CrashGuard onBack={route.name === "Tabs" ? undefined : navigation.goBack}>
            {children}
          </CrashGuard>
        )}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Draft" component={DraftScreen} />
        <Stack.Screen name="Story" component={StoryScreen} />
        <Stack.Screen name="NewPost" component={NewPostScreen} />
        <Stack.Screen name="Scheduled" component={ScheduledScreen} />
        <Stack.Screen name="Unpublished" component={UnpublishedScreen} />
        <Stack.Screen name="Notes" component={NotesScreen} />
        <Stack.Screen name="Figures" component={FiguresScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
      {ready && <PostedQuestion />}
    </NavigationContainer>
  )
}
