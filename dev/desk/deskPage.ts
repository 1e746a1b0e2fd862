import { SOURCES } from "@domain/stats"
import type { Stack } from "../stack/stack"
import { FAULTS } from "../standIns/channels/faults"
import { type ChannelStandIn, postCard, type ShownPost } from "../standIns/channels/sentPosts"
import { html, type Markup, page } from "../standIns/html"

const SHOWN = 10

type Choice = string | [value: string, label: string]

function select(name: string, choices: readonly Choice[], chosen?: string): Markup {
  const options = choices.map((choice) => {
    const [value, label] = typeof choice === "string" ? [choice, choice] : choice
    return html`<option value="${value}" ${value === chosen && "selected"}>${label}</option>`
  })
  return html`<select name="${name}" aria-label="${name}">
    ${options}
  </select>`
}

function textField(name: string, example: string): Markup {
  return html`<input name="${name}" aria-label="${name}" placeholder="${example}" required />`
}

function form(action: string, button: string, ...fields: Markup[]): Markup {
  return html`<form method="post" action="/${action}">${fields}<button>${button}</button></form>`
}

function latest(title: string, entries: Markup[]): Markup {
  return html`<h2>${title}</h2>
    ${entries.length > 0 ? entries.slice(0, SHOWN) : html`<small>Nothing yet.</small>`}`
}

function note(heading: string, text: string): Markup {
  return html`<article>
    <small>${heading}</small>
    <pre>${text}</pre>
  </article>`
}

interface Credentials {
  name: string
  address: string
  token: string
  url: string
}

function channel(
  type: string,
  standIn: ChannelStandIn,
  { name, address, token, url }: Credentials,
): Markup {
  const hiddenName = html`<input type="hidden" name="name" value="${name}" />`
  const faults = select("fault", ["none", ...FAULTS], standIn.faultOf(name))
  return html`<article>
    <a href="${url}">${type}: ${name}</a>
    <pre>${`Address  ${address}\nToken    ${token}`}</pre>
    ${form("fault", "Set the fault", hiddenName, faults)}
  </article>`
}

export function sentPosts({ mastodon, webhooks }: Stack): ShownPost[] {
  return [...mastodon.sent(), ...webhooks.sent()].sort((a, b) =>
    b.postedAt.localeCompare(a.postedAt),
  )
}

export async function deskPage(stack: Stack): Promise<string> {
  const { runtime, mailbox, gateway, mastodon, webhooks, model } = stack
  const { docs } = await runtime.store.db.collectionGroup("projects").get()
  const project = select(
    "project",
    docs.map((doc): Choice => [`${doc.ref.parent.parent?.id}/${doc.id}`, doc.get("name")]),
  )
  const question = textField("text", "When do you open?")
  const count = html`<input
    name="count"
    aria-label="count"
    type="number"
    value="10"
    min="1"
    max="200"
  />`
  const languages: Choice[] = [
    ["en", "English businesses"],
    ["de", "German businesses"],
  ]
  const mails = mailbox.mails.map(({ to, subject, text }) => note(`${to} · ${subject}`, text))
  const pushes = gateway.pushes.map(({ platform, announcement }) =>
    note(`${platform} · ${announcement?.heading}`, announcement?.text ?? ""),
  )

  const parts = [
    html`<h1>Nodpost dev desk</h1>`,
    html`<h2>Make something happen</h2>`,
    form("due", "Make approved drafts due now"),
    form("tick", "Run the schedule once"),
    form("question", "Ask on Mastodon", project, question),
    form("forum", "Ask in the forum", project, textField("text", "Who bakes rye without wheat?")),
    form("price", "Change a price on the website", project, textField("price", "1,40 €")),
    form(
      "article",
      "Add an article to the website",
      project,
      textField("title", "Our new oven"),
      textField("text", "It bakes on stone."),
    ),
    form("morning", "Run the morning's work", project),
    form("visits", "Send visitors", project, select("source", SOURCES), count),
    form(
      "model",
      "Set the scripted model",
      select("state", ["up", "down"], model.down ? "down" : "up"),
    ),
    form("reset", "Reset the data", select("language", languages)),
    latest("Mail", mails),
    latest("Sent to the channels", sentPosts(stack).map(postCard)),
    latest("Pushes", pushes),
    html`<h2>Stand-in channels</h2>`,
    ...mastodon
      .accounts()
      .map((each) =>
        channel("Mastodon", mastodon, { ...each, name: each.handle, address: mastodon.url }),
      ),
    ...webhooks.hooks().map((hook) => channel("Webhook", webhooks, hook)),
  ]
  return page("Nodpost dev desk", html`${parts}`)
}
