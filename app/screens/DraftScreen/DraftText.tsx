import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"
import type { Draft } from "@domain/draft"
import { postLength, textProblem } from "@domain/postLength"
import { Field, Section, Text } from "@/components"
import { useNodpost } from "@/hooks/contexts"
import type { EditedDraft } from "@/hooks/useEditedDraft"
import { $card, spacing } from "@/theme"

export function DraftText({ draft, stored }: { draft: EditedDraft; stored: Draft }): ReactNode {
  const { t } = useTranslation()
  const { edits } = useNodpost().state
  const { text, lengthRule } = draft
  const label = t(draft.kind === "reply" ? "draft.yourReply" : "draft.yourPost")

  if (draft.status !== "waiting") {
    return (
      <Section title={label}>
        <View style={$card}>
          <Text selectable variant="input">
            {text}
          </Text>
        </View>
      </Section>
    )
  }

  const { limit } = lengthRule
  const problem = textProblem(text, lengthRule)
  return (
    <View style={$spaced}>
      <Field
        multiline
        roomy
        label={label}
        labelVariant="caps"
        aside={t("draft.length", { length: postLength(text, lengthRule), limit })}
        value={text}
        onChangeText={(typed) => edits.write(stored, typed)}
        error={problem && t(`failure.${problem}`, { limit })}
        // Typing would replace the older edit, so the owner first keeps or discards that.
        readOnly={draft.outdatedEdit !== undefined}
        scrollEnabled={false}
      />
    </View>
  )
}

const $spaced: ViewStyle = { marginTop: spacing.sm }
