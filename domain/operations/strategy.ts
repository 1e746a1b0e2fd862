import { z } from "zod"
import { strategySchema } from "../strategy"
import { idSchema } from "../values"
import { done } from "./common"

export const strategyOperations = {
  /** `changes` holds only the parts that the owner edited. */
  saveStrategy: {
    input: z.strictObject({ projectId: idSchema, changes: strategySchema.partial().strict() }),
    result: done,
  },
}
