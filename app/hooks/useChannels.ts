import type { Channel } from "@domain/channel"
import type { Draft } from "@domain/draft"
import { byPlace } from "@domain/place"
import { ALL_PROJECTS } from "@domain/values"
import type { Story } from "@/utils/stories"
import { useList } from "./useList"

/** A project's channels, in the order in which they are shown. */
export function useChannels(projectId: string): Channel[] | undefined {
  return useList("channels", { scope: ALL_PROJECTS })
    .rows?.filter((channel) => channel.projectId === projectId)
    .sort((one, other) => byPlace(one, other) || one.name.localeCompare(other.name))
}

/** Those of the drafts that have yet to go out, on a channel that needs reconnecting. */
export function useOnRefusedChannel(drafts: Story): Draft[] {
  const channels = useChannels(drafts[0].projectId)
  return drafts
    .filter(({ status }) => status === "waiting" || status === "approved")
    .filter(({ channelId }) =>
      channels?.some(({ id, state }) => id === channelId && state === "refused"),
    )
}
