import type { Response } from "express"
import type { DocumentSnapshot } from "firebase-admin/firestore"
import type { Request } from "firebase-functions/https"
import { isbot } from "isbot"
import { z } from "zod"
import { dayIn } from "@domain/days"
import { isOnWebsite, linkTagOf } from "@domain/linkTag"
import { idSchema } from "@domain/values"
import { webLinkSchema } from "@domain/webAddress"
import { callerAddress } from "../runtime/callerAddress"
import type { Runtime } from "../runtime/runtime"
import { shortMemory } from "./shortMemory"
import { SITE_REMEMBERED_MS, siteRef, type Salt, type Site } from "./sites"
import { sourceOf } from "./sourceOf"
import { recordVisit } from "./visits"
import { watchSite } from "./watchSite"

const LARGEST_BODY_BYTES = 4096
const STATUS = { received: 204, malformed: 400, unknownSite: 404, notPost: 405, tooLarge: 413 }

const reportSchema = z.object({
  site: idSchema,
  url: webLinkSchema.transform((url) => new URL(url)),
  referrer: z.string().nullish(),
})

function parseReport(body: Buffer | undefined): z.output<typeof reportSchema> | undefined {
  try {
    return reportSchema.parse(JSON.parse(String(body)))
  } catch {
    return undefined
  }
}

/** One instance of the HTTP function `visit`, which the snippet on an owner's website calls. */
export function createVisitHandler(
  runtime: Runtime,
): (request: Request, response: Response) => Promise<void> {
  const { store, now } = runtime
  const rememberSite = shortMemory<DocumentSnapshot>(now, SITE_REMEMBERED_MS)
  const rememberSalt = shortMemory<Salt | undefined>(now, SITE_REMEMBERED_MS)

  async function receive(request: Request): Promise<number> {
    if (request.method !== "POST") return STATUS.notPost
    const body: Buffer | undefined = request.rawBody
    if (body && body.length > LARGEST_BODY_BYTES) return STATUS.tooLarge
    const report = parseReport(body)
    if (!report) return STATUS.malformed

    const { site: key, url, referrer } = report
    const snapshot = await rememberSite(key, () => siteRef(store, key).get())
    const site = snapshot.data() as Site | undefined
    if (!site) return STATUS.unknownSite
    const userAgent = request.headers["user-agent"]
    if (!userAgent || isbot(userAgent)) return STATUS.received
    if (!site.website || !isOnWebsite(url, site.website)) return STATUS.received

    const watch = (): Promise<Salt | undefined> =>
      rememberSalt(`${key} ${dayIn(now(), site.timeZone)}`, () => watchSite(runtime, snapshot))
    const salt = await watch()
    if (!salt) return STATUS.unknownSite
    await recordVisit(runtime, key, salt, {
      address: callerAddress(request),
      userAgent,
      source: sourceOf(url, referrer ?? ""),
      tag: linkTagOf(url),
    })
    // Free, unless the write was so slow that it may have outlasted the watch.
    await watch()
    return STATUS.received
  }

  return async (request, response) => {
    response.status(await receive(request))
    response.set({ "Access-Control-Allow-Origin": "*", Allow: "POST" }).end()
  }
}
