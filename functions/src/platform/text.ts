/** Leaves out any half emoji that a model or another server sends, since it can't be stored. */
export function parseForeignJson(json: string): unknown {
  return JSON.parse(json, (_field, value: unknown) =>
    typeof value === "string" ? value.replace(/\p{Surrogate}/gu, "") : value,
  )
}

/** One line of at most `limit` characters, for titles and reasons. A draft's text is never cut. */
export function clip(text: string, limit: number): string {
  const line = text.replace(/\s+/g, " ").trim()
  if (line.length <= limit) return line
  return `${line.slice(0, limit - 1).replace(/\s\S*$|\p{Surrogate}$/u, "")}…`
}
