import type { ChannelType } from "@domain/channel"
import type { ChannelDriver } from "./driver"
import { manual } from "./manual"
import { mastodon } from "./mastodon"
import { webhook } from "./webhook"

export const DRIVERS: Record<ChannelType, ChannelDriver> = { mastodon, webhook, manual }
