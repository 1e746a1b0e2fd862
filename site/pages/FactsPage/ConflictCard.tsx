import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"
import type { FactConflict } from "@domain/strategy"
import { Caption, Text } from "@/components"
import { $card, $grow, $stack, colors, spacing } from "@/theme"
import { Submit } from "../../components/Submit"
import { useForm } from "../../hooks/useForm"
import { describeOrigin } from "./describeOrigin"

interface ConflictCardProps {
  projectId: string
  conflict: FactConflict
}

/** The owner's fact or note beside the source that disagrees with it. */
export function ConflictCard(props: ConflictCardProps): ReactNode {
  const { t } = useTranslation("site")
  return (
    <View role="article" style={$conflict}>
      <Text variant="heading">{t("facts.conflict")}</Text>
      <View style={$sides}>
        <ConflictSide {...props} keep="own" />
        <ConflictSide {...props} keep="source" />
      </View>
    </View>
  )
}

function ConflictSide(props: ConflictCardProps & { keep: "own" | "source" }): ReactNode {
  const { projectId, conflict, keep } = props
  const { t } = useTranslation("site")
  const { submit } = useForm("settleFactConflict", {
    stored: {},
    inputOf: () => ({ projectId, conflictId: conflict.id, keep }),
  })
  const ownOrigin = t(conflict.noteId ? "facts.fromNote" : "facts.origin.owner")
  return (
    <View style={$side}>
      <View style={$grow}>
        <Caption parts={keep === "own" ? [ownOrigin] : describeOrigin(conflict)} />
        <Text>{keep === "own" ? conflict.ownText : conflict.sourceText}</Text>
      </View>
      <Submit {...submit} saved={false} variant="outlined" label={t(`facts.keep.${keep}`)} />
    </View>
  )
}

const $conflict: ViewStyle = { ...$card, borderColor: colors.outline }

const $sides: ViewStyle = { flexDirection: "row", flexWrap: "wrap", gap: spacing.lg }

const $side: ViewStyle = { ...$stack, flexGrow: 1, flexShrink: 1, flexBasis: 240 }
