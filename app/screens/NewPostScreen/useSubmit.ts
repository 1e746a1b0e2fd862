import { StackActions, useNavigation } from "@react-navigation/native"
import { randomUUID } from "expo-crypto"
import type { Channel } from "@domain/channel"
import type { OperationInput, OperationResult } from "@domain/operations"
import { useNodpost } from "@/hooks/contexts"
import { useOperation } from "@/hooks/useOperation"
import { describeFailure } from "@/services/server/describeFailure"

type Name = "createPost" | "draftReply"

export interface NewFormProps {
  projectId: string
  channels: Channel[]
}

/** Sends a form, and opens what it made in the form's place. Yields whether that worked. */
export function useSubmit<Chosen extends Name>(
  name: Chosen,
): (input: Omit<OperationInput<Chosen>, "id">) => Promise<boolean> {
  const { forms, toast } = useNodpost().state
  const navigation = useNavigation()
  const { run } = useOperation(name)

  return async (input) => {
    const outcome = await run({
      ...input,
      id: forms.beginCall(input, randomUUID()),
    } as OperationInput<Chosen>)
    if (outcome.kind !== "ok") {
      toast.warn(describeFailure(outcome))
      return false
    }
    forms.endCall()
    const made = outcome.value as OperationResult<Name>
    const open =
      "draftId" in made
        ? StackActions.replace("Draft", made)
        : StackActions.replace("Story", { draftId: made.draftIds[0] })
    if (navigation.isFocused()) navigation.dispatch(open)
    return true
  }
}
