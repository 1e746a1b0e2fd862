import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useChosenProject, useProjectsInScope } from "@/hooks/useProjects"
import { $wrappingRow } from "@/theme"
import { Chip } from "./Chip"
import { Section } from "./Section"

/** Asks which project something new is for, where the header leaves that open. */
export function ProjectChoice(): ReactNode {
  const { t } = useTranslation()
  const projects = useProjectsInScope()
  const [chosen, choose] = useChosenProject()
  if (projects.length < 2) return null
  return (
    <Section title={t("projects.which")}>
      <View role="radiogroup" style={$wrappingRow}>
        {projects.map(({ id, name }) => (
          <Chip key={id} label={name} chosen={id === chosen?.id} onPress={() => choose(id)} />
        ))}
      </View>
    </Section>
  )
}
