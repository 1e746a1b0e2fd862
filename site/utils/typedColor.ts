import { colorSchema } from "@domain/values"

/** "7C3A1E", " #7c3a1e" or "#c30" as `#rrggbb`. */
export function typedColor(typed: string): string | undefined {
  const digits = typed.trim().replace(/^#/, "")
  return colorSchema.safeParse(`#${digits.length === 3 ? digits.replace(/./g, "$&$&") : digits}`)
    .data
}
