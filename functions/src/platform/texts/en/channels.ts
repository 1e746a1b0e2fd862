export const channels = {
  reconnectTask: (channel: string) => `Reconnect ${channel}`,
  removed: (channel: string) =>
    `Removed the channel ${channel}. Its open drafts won't be published.`,
}
