import type { Channel, ChannelType } from "@domain/channel"
import type { ChannelDriver } from "./driver/driver"
import { manual } from "./manual"
import { mastodon } from "./mastodon"
import { webhook } from "./webhook"

export const DRIVERS: Record<ChannelType, ChannelDriver> = { mastodon, webhook, manual }

export function driverFor(type: Channel["type"]): ChannelDriver {
  if (type === "unknown") throw new Error("Only a newer server knows this type of channel")
  return DRIVERS[type]
}
