import { PLAIN_LENGTH } from "@domain/lengthRule"
import { type ChannelDriver, NOTHING_TO_READ } from "./driver/driver"

/** The owner posts by hand, as whoever they like. The address is only a link, and never fetched. */
export const manual: ChannelDriver = {
  identify: async (_outside, { address }) => ({
    address,
    url: address,
    account: "",
    lengthRule: PLAIN_LENGTH,
  }),
  open: () => ({ ...NOTHING_TO_READ, prepare: async () => undefined }),
}
