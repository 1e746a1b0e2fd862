import { type ReactNode, useEffect } from "react"
import { useTranslation } from "react-i18next"
import { Modal, Pressable, ScrollView, View, type ViewStyle } from "react-native"
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler"
import { KeyboardAvoidingView } from "react-native-keyboard-controller"
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { useSheetTurn } from "@/hooks/useSheetTurn"
import { $fill, $row, colors, radii, sizes, spacing, timing } from "@/theme"
import { IconButton } from "./Button"
import { X } from "./icons"
import { Text } from "./Text"

const DRAG_TO_CLOSE = 80

export interface SheetProps {
  title: string
  onClose: () => void
  children: ReactNode
}

/** Rises from the bottom edge for as long as it is rendered, once no other sheet is open. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const { t } = useTranslation()
  const { top, bottom } = useSafeAreaInsets()
  const drop = useSharedValue(DRAG_TO_CLOSE)
  const $dropped = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }))
  const hasTurn = useSheetTurn()
  useEffect(() => {
    if (hasTurn) drop.set(withTiming(0, { duration: timing.slide }))
  }, [drop, hasTurn])
  if (!hasTurn) return null

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(spacing.sm)
    .onChange(({ translationY }) => drop.set(Math.max(translationY, 0)))
    .onEnd(({ translationY }) =>
      translationY > DRAG_TO_CLOSE ? onClose() : drop.set(withTiming(0)),
    )

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={$scrim}>
        <KeyboardAvoidingView behavior="padding" style={$fill}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            style={[$fill, { minHeight: top + spacing.xl }]}
          />
          <Animated.View onAccessibilityEscape={onClose} style={[$sheet, $dropped]}>
            <GestureDetector gesture={drag}>
              <View collapsable={false} style={$head}>
                <Text role="heading" variant="heading" style={$fill}>
                  {title}
                </Text>
                <IconButton icon={X} label={t("common.close")} onPress={onClose} />
              </View>
            </GestureDetector>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[$content, { paddingBottom: bottom + spacing.lg }]}
            >
              {children}
            </ScrollView>
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  )
}

const $scrim: ViewStyle = { flex: 1, overflow: "hidden", backgroundColor: colors.scrim }

const $sheet: ViewStyle = {
  flexShrink: 1,
  alignSelf: "center",
  width: "100%",
  maxWidth: sizes.column,
  borderWidth: 1,
  borderBottomWidth: 0,
  borderColor: colors.line,
  borderTopLeftRadius: radii.card,
  borderTopRightRadius: radii.card,
  backgroundColor: colors.card,
}

const $head: ViewStyle = { ...$row, padding: spacing.sm, paddingLeft: spacing.lg }

const $content: ViewStyle = { gap: spacing.md, paddingHorizontal: spacing.lg }
