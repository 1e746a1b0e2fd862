import * as z from "zod"

/** A value that only a newer server knows becomes `"unknown"`, and its row is kept. */
export function orUnknown<Value extends string>(
  known: z.ZodType<Value, string>,
): z.ZodType<Value | "unknown", string> {
  return z.string().transform((value) => known.safeParse(value).data ?? "unknown")
}

/** A list that leaves out the entries which only a newer server knows. */
export function knownEntries<Entry>(entry: z.ZodType<Entry>): z.ZodType<Entry[], unknown[]> {
  return z
    .array(z.unknown())
    .transform((entries) => entries.flatMap((each) => entry.safeParse(each).data ?? []))
}
