import { Refusal } from "@domain/refusal"
import { describeWebsite } from "@functions/agent/website/describeWebsite"
import type { Handler } from "./handler"

export const previewWebsite: Handler<"previewWebsite"> = async (runtime, _owner, { website }) => {
  const preview = await describeWebsite(runtime, website)
  if (preview) return preview
  throw new Refusal("The website can't be read", {
    reason: "invalid",
    field: "website",
    cause: "unreadableWebsite",
  })
}
