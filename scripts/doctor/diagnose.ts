import { Refusal } from "@domain/refusal"
import { SECRET_NAMES, type Settings } from "@functions/platform/settings"
import { checkGateway } from "./checkGateway"
import { checkMail } from "./checkMail"
import { checkModel } from "./checkModel"
import { checkTranscriber } from "./checkTranscriber"
import { broken, type Finding } from "./finding"

const CHECKS = {
  SMTP: checkMail,
  Model: checkModel,
  Transcriber: checkTranscriber,
  Gateway: checkGateway,
}

function describeSetting(error: unknown): Finding {
  if (!(error instanceof Refusal)) throw error
  const isSecret = SECRET_NAMES.some((name) => name === error.details.setting)
  return broken(
    error.message,
    isSecret
      ? "Give it in the environment, or add -- --project <id> to read the deployed secret."
      : "Set it in functions/.env.",
  )
}

/** Tries each outside part. */
export function diagnose(settings: Settings): Promise<(Finding & { part: string })[]> {
  return Promise.all(
    Object.entries(CHECKS).map(async ([part, check]) => ({
      part,
      ...(await check(settings).catch(describeSetting)),
    })),
  )
}
