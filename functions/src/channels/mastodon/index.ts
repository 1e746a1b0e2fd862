import type { ChannelDriver } from "../driver/driver"
import { MastodonApi } from "./api"
import { identify } from "./identify"
import { findSent, preparePost } from "./posting"
import { foundPosts, readHashtag, readMentions, readReactions } from "./reading"

export const mastodon: ChannelDriver = {
  identify,
  open(dependencies, channel, token) {
    const api = new MastodonApi(dependencies, { address: channel.address, token })
    return {
      prepare: (post) => preparePost(api, post),
      findSent: (post, since) => findSent(api, post, since),
      mentions: async () => foundPosts(await readMentions(api), channel),
      hashtag: async (tag) => foundPosts(await readHashtag(api, tag), channel),
      reactions: (remoteId) => readReactions(api, remoteId),
    }
  },
}
