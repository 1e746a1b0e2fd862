import type { Project } from "@domain/project"
import { ALL_PROJECTS } from "@domain/values"
import { useNodpost } from "./contexts"
import { useList } from "./useList"
import { useObserved } from "./useObserved"

export function useProjects(): Project[] | undefined {
  return useList("projects", {}).rows
}

/** The chosen project's id, or "all", also where the chosen one has been deleted. */
export function useScope(): string {
  const { review } = useNodpost().state
  const chosen = useObserved(() => review.scope)
  const deleted = useProjects()?.every(({ id }) => id !== chosen)
  return deleted ? ALL_PROJECTS : chosen
}

/** The project's name, where a list mixes projects. */
export function useProjectLabel(projectId: string): string | undefined {
  const project = useProjects()?.find(({ id }) => id === projectId)
  return useScope() === ALL_PROJECTS ? project?.name : undefined
}
