import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"
import { ALL_PROJECTS } from "@domain/values"
import { Icon, Sheet, Tag, Text, Touchable } from "@/components"
import { Check, ChevronDown } from "@/components/icons"
import { useNodpost } from "@/hooks/contexts"
import { useProjects, useScope } from "@/hooks/useProjects"
import { $fill, $listRow, $row, $shrink, spacing } from "@/theme"

export function ProjectSwitcher(): ReactNode {
  const { t } = useTranslation()
  const { review } = useNodpost().state
  const scope = useScope()
  const [choosing, setChoosing] = useState(false)
  const projects = useProjects() ?? []
  const choices = [{ id: ALL_PROJECTS, name: t("projects.all"), active: true }, ...projects]
  const shown = projects.length === 1 ? projects[0] : choices.find(({ id }) => id === scope)
  const name = shown?.name ?? t("projects.choose")

  function choose(id: string): void {
    setChoosing(false)
    review.chooseScope(id)
  }

  return (
    <>
      <Touchable
        aria-label={t("projects.switcher", { name })}
        onPress={() => setChoosing(true)}
        style={$switcher}
      >
        <Text variant="heading" numberOfLines={1} style={$shrink}>
          {name}
        </Text>
        <Icon glyph={ChevronDown} tone="plain" small />
      </Touchable>
      {choosing && (
        <Sheet title={t("projects.choose")} onClose={() => setChoosing(false)}>
          <View role="radiogroup">
            {choices.map((choice) => (
              <Touchable
                key={choice.id}
                role="radio"
                aria-checked={choice.id === scope}
                onPress={() => choose(choice.id)}
                style={$listRow}
              >
                <Text style={$fill}>{choice.name}</Text>
                {!choice.active && <Tag label={t("projects.paused")} />}
                {choice.id === scope && <Icon glyph={Check} tone="plain" />}
              </Touchable>
            ))}
          </View>
        </Sheet>
      )}
    </>
  )
}

const $switcher: ViewStyle = { ...$row, flexShrink: 1, paddingHorizontal: spacing.md }
