import type { Channel } from "@domain/channel"
import type { Store } from "@functions/platform/store/store"

/** Oldest first, which is also the order of a story's drafts. */
export async function readChannels(store: Store, uid: string, scope: string): Promise<Channel[]> {
  const channels = await store.list(uid, "channels", { scope })
  return channels.sort((a, b) => a.createdAt.localeCompare(b.createdAt))
}
