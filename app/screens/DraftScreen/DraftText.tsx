import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"
import type { Draft } from "@domain/draft"
import { postLength, textProblem } from "@domain/postLength"
import { Button, Field, Notice } from "@/components"
import { useNodpost } from "@/hooks/contexts"
import type { EditedDraft } from "@/hooks/useEditedDraft"
import { useStoryMutation } from "@/hooks/useStoryMutation"
import { $stack, spacing } from "@/theme"
import { lostMention } from "@/utils/lostMention"

interface DraftTextProps {
  draft: EditedDraft
  stored: Draft
  autoFocus?: boolean
}

export function DraftText({ draft, stored, autoFocus }: DraftTextProps): ReactNode {
  const { t } = useTranslation()
  const { edits } = useNodpost().state
  const { locked } = useStoryMutation(draft)
  const { text, lengthRule } = draft
  const { limit } = lengthRule
  const problem = textProblem(text, lengthRule)
  const handle = lostMention(draft)
  return (
    <View style={$spaced}>
      <Field
        multiline
        roomy
        autoFocus={autoFocus}
        label={t(draft.kind === "reply" ? "draft.yourReply" : "draft.yourPost")}
        labelVariant="caps"
        aside={t("draft.length", { length: postLength(text, lengthRule), limit })}
        value={text}
        onChangeText={(typed) => edits.write(stored, typed)}
        error={problem && t(`failure.${problem}`, { limit })}
        // Typing would replace an older edit, so the owner first keeps or discards that.
        readOnly={locked || draft.outdatedEdit !== undefined}
        scrollEnabled={false}
      />
      {handle !== undefined && (
        <Notice text={t("draft.lostMention", { handle })}>
          <Button
            label={t("draft.restoreMention")}
            held={locked}
            onPress={() => edits.write(stored, `${handle} ${text.trimStart()}`)}
          />
        </Notice>
      )}
    </View>
  )
}

const $spaced: ViewStyle = { ...$stack, marginTop: spacing.sm }
