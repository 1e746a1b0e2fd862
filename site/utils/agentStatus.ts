import type { Project } from "@domain/project"

export const AGENT_STEPS = ["readingWebsite", "writingStrategy", "writingDrafts"] as const
type AgentStep = (typeof AGENT_STEPS)[number]
type AgentStatus = AgentStep | "paused" | "needsChannel" | "delayed" | "idle"

type ProjectState = Pick<Project, "active" | "channelIds" | "website" | "strategy" | "agent">

/** What the agent is doing for a project, or why it is doing nothing. */
export function agentStatus(project: ProjectState): AgentStatus {
  const { active, channelIds, website, strategy, agent } = project
  if (!active) return "paused"
  if (channelIds.length === 0) return "needsChannel"
  if (agent.problem) return "delayed"
  if (agent.step !== "idle" || strategy) return agent.step
  return website ? "readingWebsite" : "writingStrategy"
}

export function isWorking(status: AgentStatus): status is AgentStep {
  return AGENT_STEPS.some((step) => step === status)
}
