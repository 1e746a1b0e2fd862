import { z } from "zod"
import type { Settings } from "@functions/platform/settings"
import { postToGateway } from "@functions/push/gateway"
import { broken, type Finding, FINE, unencodedPassword, unreachable } from "./finding"

const NO_PHONE = ["0".repeat(64)]
/** Apple and Google say this only once they have accepted the gateway's own key. */
const UNKNOWN_TOKEN = /BadDeviceToken|Unregistered|registration.token|not found/i

const answerSchema = z.object({
  counts: z.number(),
  logs: z.array(z.object({ error: z.string() })).nullish(),
})

/** Pushes to a token that no phone has. A gateway that is set up rightly reports just that. */
export async function checkGateway(settings: Settings): Promise<Finding> {
  const url = settings.optional("PUSH_URL")
  if (!url)
    return {
      state: "off",
      line: "off. Push needs PUSH_URL; without it, owners can have a daily mail.",
    }
  const malformed = unencodedPassword("PUSH_URL", url)
  if (malformed) return malformed

  let response: Response
  try {
    response = await postToGateway(url, [
      { platform: 1, tokens: NO_PHONE, message: "Test", topic: settings.optional("PUSH_TOPIC") },
      { platform: 2, tokens: NO_PHONE, message: "Test" },
    ])
  } catch (error) {
    return unreachable("PUSH_URL", error)
  }
  const { data } = answerSchema.safeParse(await response.json().catch(() => undefined))
  if (!data) {
    return broken(
      `It answered ${response.status}, and not as gorush does`,
      "Check the address in PUSH_URL, and its proxy's name and password.",
    )
  }
  if (data.counts === 0)
    return broken("It pushes to no platform", "Set ios.enabled or android.enabled in gorush.")
  if (!data.logs?.length)
    return broken(
      "It reports no failures, so dead phones are never dropped",
      "Set core.sync in gorush.",
    )
  const refused = data.logs.find(({ error }) => !UNKNOWN_TOKEN.test(error))
  return refused
    ? broken(`A push failed with ${refused.error}`, "Check PUSH_TOPIC and the gateway's keys.")
    : FINE
}
