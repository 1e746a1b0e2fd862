import { randomUUID } from "expo-crypto"
import { mediaId } from "@domain/picture"
import { useNodpost } from "@/hooks/contexts"
import { useOperation } from "@/hooks/useOperation"
import { currentLanguage } from "@/i18n"
import type { Unsent } from "@/models/Outbox"
import { describeFailure } from "@/services/server/describeFailure"
import { deviceTimeZone } from "@/utils/deviceDays"

type Outgoing = Omit<Unsent, "sentAt">

interface Sending {
  send: (message: Omit<Outgoing, "id" | "state">) => void
  /** Sends a message again under its id, so that it is stored once and gets one answer. */
  retry: (message: Outgoing) => void
  busy: boolean
}

export function useSend(): Sending {
  const { outbox, toast } = useNodpost().state
  const { run, busy } = useOperation("sendMessage")

  async function sendMessage(message: Outgoing): Promise<void> {
    const { id, projectId, text, state, mediaUrls, media, questionId } = message
    if (state !== "sent") outbox.post({ id, projectId, text, mediaUrls, media, questionId })
    const timeZone = deviceTimeZone()
    const outcome = await run({
      id,
      projectId,
      text,
      locale: currentLanguage(),
      timeZone,
      pictureIds: media?.length ? media.map(mediaId) : undefined,
      questionId,
    })
    outbox.mark(id, outcome.kind === "ok" ? "sent" : "failed")
    if (outcome.kind !== "ok") toast.warn(describeFailure(outcome))
  }

  return {
    send: (message) => sendMessage({ ...message, id: randomUUID(), state: "sending" }),
    retry: sendMessage,
    busy,
  }
}
