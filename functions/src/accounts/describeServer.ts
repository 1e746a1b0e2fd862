import type { Handler } from "../operations/handler"
import { isApiOn } from "../ownServer/apiSwitch"

export const describeServer: Handler<"describeServer"> = async ({ settings }) => ({
  pushes: settings.optional("PUSH_URL") !== undefined,
  ownServer: isApiOn(settings),
})
