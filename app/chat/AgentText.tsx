import type { ReactNode } from "react"
import type { TextStyle } from "react-native"
import Markdown, { MarkdownIt } from "react-native-markdown-display"
import { useLinks } from "@/hooks/useLinks"
import { colors, fonts, spacing, typography } from "@/theme"

// An image would be fetched unasked, from an address that a stranger's post can put into an answer.
const parser = MarkdownIt({ breaks: true }).disable(["image", "table"])

// Between letters a star is part of the word, as in "Cut*n*Go" and "Kund*innen".
parser.inline.ruler.before(
  "emphasis",
  "starInWord",
  (state: { src: string; pos: number; pending: string }, silent: boolean) => {
    const { src, pos } = state
    if (!/^[\p{L}\p{N}]\*[\p{L}\p{N}]$/u.test(src.slice(pos - 1, pos + 2))) return false
    if (!silent) state.pending += "*"
    state.pos += 1
    return true
  },
)

export function AgentText({ markdown }: { markdown: string }): ReactNode {
  const { openLink } = useLinks()

  function onLinkPress(url: string): boolean {
    openLink(url)
    return false
  }

  return (
    <Markdown markdownit={parser} onLinkPress={onLinkPress} style={$markdown}>
      {markdown}
    </Markdown>
  )
}

const $bold: TextStyle = { ...typography.body, fontFamily: fonts.bold, fontWeight: "normal" }

const $boxed: TextStyle = { borderColor: colors.line, backgroundColor: colors.field }

const $code: TextStyle = { ...$boxed, fontFamily: fonts.regular }

const $markdown: Record<string, TextStyle> = {
  body: { ...typography.body, gap: spacing.sm, color: colors.text },
  paragraph: { marginTop: 0, marginBottom: 0 },
  textgroup: { flexShrink: 1 },
  strong: $bold,
  ...Object.fromEntries([1, 2, 3, 4, 5, 6].map((level) => [`heading${level}`, $bold])),
  blockquote: $boxed,
  code_inline: { ...$code, padding: 0, borderWidth: 0 },
  code_block: $code,
  fence: $code,
  hr: { backgroundColor: colors.line },
}
