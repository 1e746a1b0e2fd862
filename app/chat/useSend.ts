import { randomUUID } from "expo-crypto"
import type { ChatMessage } from "@domain/message"
import { useNodpost } from "@/hooks/contexts"
import { useOperation } from "@/hooks/useOperation"
import { currentLanguage } from "@/i18n"
import { describeFailure } from "@/services/server/describeFailure"
import { deviceTimeZone } from "@/utils/deviceDays"

type Outgoing = Pick<ChatMessage, "id" | "projectId" | "text" | "state">

interface Sending {
  send: (thread: string, text: string) => void
  /** Sends a message again under its id, so that it is stored once and gets one answer. */
  retry: (message: Outgoing) => void
  busy: boolean
}

export function useSend(): Sending {
  const { outbox, toast } = useNodpost().state
  const { run, busy } = useOperation("sendMessage")

  async function sendMessage({ id, projectId, text, state }: Outgoing): Promise<void> {
    if (state !== "sent") outbox.post({ id, projectId, text })
    const timeZone = deviceTimeZone()
    const outcome = await run({ id, projectId, text, locale: currentLanguage(), timeZone })
    outbox.mark(id, outcome.kind === "ok" ? "sent" : "failed")
    if (outcome.kind !== "ok") toast.warn(describeFailure(outcome))
  }

  return {
    send: (projectId, text) => sendMessage({ id: randomUUID(), projectId, text, state: "sending" }),
    retry: sendMessage,
    busy,
  }
}
