import type { Texts } from "../en"

export const channels: Texts["channels"] = {
  reconnectTask: (channel) => `${channel} neu verbinden`,
  removed: (channel) =>
    `Kanal ${channel} entfernt. Seine offenen Entwürfe werden nicht veröffentlicht.`,
}
