import { isApiOn } from "@functions/platform/ownServerSwitch"
import type { Handler } from "./handler"

export const describeServer: Handler<"describeServer"> = async ({ settings }) => ({
  pushes: settings.optional("PUSH_URL") !== undefined,
  ownServer: isApiOn(settings),
})
