export class Markup {
  constructor(readonly source: string) {}
}

type Part = Markup | string | number | false | undefined | Part[]

function render(part: Part): string {
  if (Array.isArray(part)) return part.map(render).join("")
  if (part instanceof Markup) return part.source
  if (part === false || part === undefined) return ""
  return String(part).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`)
}

/** A template in which every inserted value stays text, unless it is markup made by this tag. */
export function html(strings: TemplateStringsArray, ...parts: Part[]): Markup {
  return new Markup(String.raw({ raw: strings }, ...parts.map(render)))
}

const STYLE = new Markup(`<style>
  :root { color-scheme: dark; font: 14px/1.6 "JetBrains Mono", ui-monospace, monospace }
  body { margin: 0 auto; max-width: 760px; padding: 24px 16px; background: #000; color: #f4f4f5 }
  h2 { margin: 32px 0 8px; font-size: 12px; letter-spacing: 1px; text-transform: uppercase }
  h2, small, th { color: #a1a1aa }
  a { color: inherit }
  article { margin: 8px 0; padding: 12px; border: 1px solid #27272a; border-radius: 10px; background: #09090b }
  pre { margin: 8px 0; font: inherit; white-space: pre-wrap }
  pre, td { overflow-wrap: anywhere }
  th { padding-right: 16px; font-weight: 400; text-align: left; vertical-align: top }
  img { max-width: 100%; border-radius: 10px }
  form { display: flex; flex-wrap: wrap; gap: 8px; margin: 8px 0 }
  input, select, button { min-height: 44px; padding: 0 12px; border: 1px solid #27272a; border-radius: 4px; font: inherit }
  input, select { background: #18181b; color: inherit }
  button { background: #fafafa; color: #000; font-weight: 700; cursor: pointer }
</style>`)

/** A whole page in Nodpost's look. */
export function page(title: string, body: Markup): string {
  return html`<!doctype html>
    <html lang="en">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <link rel="icon" href="data:," />
      <title>${title}</title>
      ${STYLE}
      <main>${body}</main>
    </html>`.source
}
