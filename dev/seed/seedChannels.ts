import { later } from "@domain/utils/days"
import { saveToken } from "@functions/channels/credentials"
import type { Access } from "@functions/channels/driver/driver"
import { driverFor } from "@functions/channels/drivers"
import { composeChannel } from "@functions/channels/newChannel"
import type { SampleChannel } from "./business"
import { channelId, type Channels, put, type SeedContext } from "./seedContext"

function openStandIn(
  { stack, handle, project }: SeedContext,
  { type, place }: SampleChannel,
): Access {
  if (type === "manual") return place === "forum" ? { address: stack.forum.boardUrl(handle) } : {}
  if (type === "webhook") return stack.webhooks.addHook({ name: `${handle}_forum` })
  const { token } = stack.mastodon.addAccount({ handle, displayName: project.name })
  return { address: stack.mastodon.url, token }
}

/** Written directly, since `connectChannel` would set the agent to work. */
export async function seedChannels(seed: SeedContext): Promise<Channels> {
  const { stack, batch, uid, business, project } = seed
  const channels: Channels = new Map()
  for (const sample of business.channels) {
    const access = openStandIn(seed, sample)
    const { type, place, audience } = sample
    const chosen = {
      id: channelId(business, sample),
      projectId: project.id,
      name: sample.name[project.language],
      type,
      place,
      audience,
      feed: type === "manual" && place === "forum" ? stack.forum.feedUrl(seed.handle) : undefined,
    }
    const identity = await driverFor(type).identify(stack.runtime, access)
    const channel = composeChannel(identity, chosen, later(project.createdAt, channels.size))
    put(seed, "channels", channel)
    if (access.token) saveToken(batch, stack.runtime, uid, channel, access.token)
    channels.set(sample, channel)
  }
  return channels
}
