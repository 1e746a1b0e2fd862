import { createBottomTabNavigator } from "@react-navigation/bottom-tabs"
import { NavigationContainer } from "@react-navigation/native"
import { createNativeStackNavigator } from "@react-navigation/native-stack"
import type { ReactNode } from "react"
import { FlatList, Pressable, Text } from "react-native"
import { AppProviders } from "@/components/AppProviders"
import { typography } from "@/theme"

const Stack = createNativeStackNavigator()
const Tabs = createBottomTabNavigator()
const LINES = Array.from({ length: 10 }, (_, index) => `Bare line ${index}`)

function BareList(): ReactNode {
  return (
    <FlatList
      data={LINES}
      renderItem={({ item }) => (
        <Pressable>
          <Text style={typography.body}>{item}</Text>
        </Pressable>
      )}
    />
  )
}

function BareTabs(): ReactNode {
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={() => null}>
      <Tabs.Screen name="List" component={BareList} />
    </Tabs.Navigator>
  )
}

/** For the benchmark: what the libraries take of a restart, with no saved data and no bars. */
export function BareNavigators(): ReactNode {
  return (
    <AppProviders>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={BareTabs} />
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>
  )
}
