import type { Project } from "@domain/project"
import { ALL_PROJECTS, isInScope } from "@domain/values"
import { useNodpost } from "./contexts"
import { useList } from "./useList"
import { useObserved } from "./useObserved"
import { useTyped } from "./useTyped"

export function useProjects(): Project[] | undefined {
  return useList("projects", {}).rows
}

function useScopeAmong(projects: Project[] | undefined): string {
  const { review } = useNodpost().state
  const chosen = useObserved(() => review.scope)
  const deleted = projects?.every(({ id }) => id !== chosen)
  return deleted ? ALL_PROJECTS : chosen
}

/** The chosen project's id, or "all", also where the chosen one has been deleted. */
export function useScope(): string {
  return useScopeAmong(useProjects())
}

export function useProject(projectId: string): Project | undefined {
  return useProjects()?.find(({ id }) => id === projectId)
}

export function useProjectsInScope(): Project[] {
  const projects = useProjects()
  const scope = useScopeAmong(projects)
  return projects?.filter(({ id }) => isInScope(id, scope)) ?? []
}

/** The project's name, where a list mixes projects. */
export function useProjectLabel(projectId: string): string | undefined {
  const projects = useProjectsInScope()
  return projects.length > 1 ? projects.find(({ id }) => id === projectId)?.name : undefined
}

/** The project that something new is for. Under "All projects", the last choice is kept. */
export function useChosenProject(): [project: Project | undefined, choose: (id: string) => void] {
  const projects = useProjectsInScope()
  const { value, write } = useTyped("chosen.project")
  return [projects.find(({ id }) => id === value) ?? projects[0], write]
}
