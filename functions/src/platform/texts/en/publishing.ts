export const publishing = {
  channelSays: (words: string) => `It says: “${words}”`,
  failure: {
    stopped: "Stopped by you",
    didNotArrive: (channel: string) => `You found that the post did not appear on ${channel}.`,
    tooLate: (channel: string) =>
      `The post could not be sent to ${channel} for a whole day, and may be out of date by now.`,
    token: (channel: string) =>
      `${channel} no longer accepts the credentials. Reconnect the channel on the web.`,
    rejected: (channel: string) => `${channel} rejected the post.`,
    blocked: (channel: string) =>
      `The address of ${channel} is no longer a public https address. Reconnect the channel on the web.`,
    channelRemoved: (channel: string) => `The channel ${channel} has been removed.`,
    accountChanged: (channel: string) =>
      `${channel} is now connected to another account, which your approval doesn't cover.`,
    pictureChanged: "A picture on your website has changed since the draft was made.",
    pictureGone: "A picture can no longer be loaded.",
    sourceChanged: "The post that you are replying to has been edited. Read it again.",
    sourceGone: "The post that you are replying to is gone.",
    crashed: "Nodpost ran into an error several times. The post was not sent.",
  },
}
