/** The entries of a list that was typed or pasted a line each, with or without bullets. */
export function typedLines(typed: string): string[] {
  return typed.split("\n").flatMap((line) => line.replace(/^\s*[-*•](\s|$)/, "").trim() || [])
}
