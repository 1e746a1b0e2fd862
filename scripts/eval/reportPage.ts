import { html, type Markup, page } from "@dev/standIns/html"
import type { Trial } from "./trial"

function card({ name, input, answer, fault, flags = [], marks, seconds }: Trial): Markup {
  const { text, ...fields }: { text?: string } = answer ?? {}
  const given = Object.entries(marks).filter(([, value]) => value !== undefined)
  return html`<article>
    <small
      >${[name, `${seconds.toFixed(1)} s`, ...given.map(([mark, value]) => `${mark}: ${value ? "yes" : "no"}`)].join(" · ")}</small
    >
    <pre><small>${input}</small></pre>
    <pre>${text}</pre>
    ${Object.entries(fields).map(([field, value]) => html`<pre><small>${field}:</small> ${JSON.stringify(value)}</pre>`)}
    ${fault && html`<p><b>Rejected:</b> ${fault}</p>`}
    ${flags.map((flag) => html`<p><b>Flagged:</b> ${flag.text} <small>${flag.nearest}</small></p>`)}
  </article>`
}

/** The verdict, and every answer under its business's name. */
export function reportPage(model: string, verdict: string[], trials: Map<string, Trial[]>): string {
  return page(
    `Nodpost with ${model}`,
    html`<h1>Nodpost with ${model}</h1>
      <pre>${verdict.join("\n")}</pre>
      ${[...trials].map(
        ([business, own]) =>
          html`<h2>${business}</h2>
            ${own.map(card)}`,
      )}`,
  )
}
