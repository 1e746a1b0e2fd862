import { randomBytes } from "node:crypto"
import type { Project } from "@domain/project"
import type { Source } from "@domain/stats"
import { LOCAL } from "../addresses"

const BROWSER = "Mozilla/5.0 (X11; Linux x86_64; rv:140.0) Gecko/20100101 Firefox/140.0"

const REFERRERS: Record<Source, string> = {
  search: "https://duckduckgo.com/",
  social: "https://www.instagram.com/",
  direct: "",
  referral: "https://blog.example.org/",
  other: "https://mail.google.com/",
}

/** An address in a network of its own, from the range that is set aside for examples. */
export function newVisitor(): string {
  return `2001:db8:${randomBytes(2).toString("hex")}:${randomBytes(2).toString("hex")}::1`
}

/** What the snippet on the project's website sends. */
export function visitRequest(project: Project, source: Source, visitor: string): RequestInit {
  return {
    method: "POST",
    headers: { "user-agent": BROWSER, "x-forwarded-for": visitor },
    body: JSON.stringify({
      site: project.siteKey,
      url: project.website,
      referrer: REFERRERS[source],
    }),
  }
}

export async function sendVisits(project: Project, source: Source, count: number): Promise<void> {
  if (!project.website) throw new Error(`${project.name} has no website`)
  for (let sent = 0; sent < count; sent++) {
    const answer = await fetch(
      `${LOCAL.functions}/visit`,
      visitRequest(project, source, newVisitor()),
    )
    if (!answer.ok) throw new Error(`The visit function answered ${answer.status}`)
  }
}
