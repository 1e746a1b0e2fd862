import { LOCAL } from "@dev/addresses"
import type { ShownPost } from "@dev/standIns/channels/sentPosts"
import type { ReceivedMail } from "@dev/standIns/mailbox"

export async function askDesk(action: string, fields: object = {}) {
  const answer = await fetch(`${LOCAL.desk}/${action}`, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify(fields),
  })
  if (!answer.ok) throw new Error(`The desk refused ${action}: ${await answer.text()}`)
  return answer.json()
}

export async function mailsTo(email: string) {
  const mails: ReceivedMail[] = await (await fetch(`${LOCAL.desk}/mail`)).json()
  return mails.filter(({ to }) => to === email)
}

/** What reached this owner's stand-in channels, newest first. */
export async function postsOf({ uid }: { uid: string }) {
  const posts: ShownPost[] = await (await fetch(`${LOCAL.desk}/sent`)).json()
  return posts.filter(({ name }) => name.includes(uid.slice(0, 8)))
}

export async function sentFor(owner: { uid: string }) {
  return (await postsOf(owner)).map(({ text }) => text)
}
