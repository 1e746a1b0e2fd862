import * as z from "zod"
import { strategySchema } from "../strategy"
import { idSchema } from "../values"
import { done } from "./common"

export const strategyOperations = {
  /** Takes only the parts that the owner edited, since the agent leaves those alone from then on. */
  saveStrategy: {
    input: z.strictObject({
      projectId: idSchema,
      ...strategySchema.partial().shape,
      /** The facts that the form showed. Only what differs from them is applied. */
      factsBefore: strategySchema.shape.facts.optional(),
    }),
    result: done,
  },
  settleFactConflict: {
    input: z.strictObject({
      projectId: idSchema,
      conflictId: idSchema,
      keep: z.enum(["own", "source"]),
    }),
    result: done,
  },
}
