import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Button } from "@/components"
import { Check, Plus } from "@/components/icons"
import { useProjects } from "@/hooks/useProjects"
import { NEW_PROJECT } from "../hooks/useRoute"
import { ListRow } from "./ListRow"

interface ProjectListProps {
  chosenId?: string
  onChoose: (projectId: string) => void
}

/** The owner's projects, and the way to a new one. */
export function ProjectList({ chosenId, onChoose }: ProjectListProps): ReactNode {
  const { t } = useTranslation("site")
  const projects = useProjects() ?? []
  return (
    <>
      <View>
        {projects.map(({ id, name, active }) => (
          <ListRow
            key={id}
            text={name}
            caption={[!active && t("project.paused")]}
            icon={id === chosenId ? Check : undefined}
            onPress={() => onChoose(id)}
          />
        ))}
      </View>
      {chosenId !== NEW_PROJECT && (
        <Button
          variant={projects.length === 0 ? "main" : "outlined"}
          icon={Plus}
          label={t("project.new")}
          onPress={() => onChoose(NEW_PROJECT)}
        />
      )}
    </>
  )
}
