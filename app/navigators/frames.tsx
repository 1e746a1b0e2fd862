import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import type { TextStyle, ViewStyle } from "react-native"
import { Header, IconButton, Screen, Text } from "@/components"
import { ArrowLeft, Plus, Settings } from "@/components/icons"
import { OfflineBanner } from "@/components/OfflineBanner"
import { Toast } from "@/components/Toast"
import { sizes, spacing } from "@/theme"
import { ProjectSwitcher } from "./ProjectSwitcher"

interface FrameProps {
  /** When the screen's list was loaded, for the Offline banner. */
  loadedAt?: number
  children: ReactNode
}

export function TabFrame({ loadedAt, children }: FrameProps): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <Screen aboveTabs>
      <Header>
        <ProjectSwitcher />
        <IconButton
          icon={Plus}
          tone="plain"
          label={t("newPost.open")}
          onPress={() => navigation.navigate("NewPost")}
          style={$atTheEnd}
        />
        <IconButton
          icon={Settings}
          label={t("settings.title")}
          onPress={() => navigation.navigate("Settings")}
        />
      </Header>
      <OfflineBanner loadedAt={loadedAt} />
      {children}
      <Toast />
    </Screen>
  )
}

export function StackFrame({
  title,
  loadedAt,
  children,
}: FrameProps & { title: string }): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <Screen>
      <Header>
        <IconButton
          icon={ArrowLeft}
          tone="plain"
          label={t("common.back")}
          onPress={navigation.goBack}
        />
        {/* At the foot it would move the buttons under the owner's thumb. */}
        <Toast style={$toast}>
          <Text
            role="heading"
            variant="heading"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={$title}
          >
            {title}
          </Text>
        </Toast>
      </Header>
      <OfflineBanner loadedAt={loadedAt} />
      {children}
    </Screen>
  )
}

const $title: TextStyle = { flex: 1, marginRight: sizes.touch + spacing.sm, textAlign: "center" }
const $atTheEnd: ViewStyle = { marginLeft: "auto" }
const $toast: ViewStyle = { flex: 1, marginVertical: 0, marginLeft: 0 }
