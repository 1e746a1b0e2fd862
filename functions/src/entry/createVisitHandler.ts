import type { Response } from "express"
import type { DocumentSnapshot } from "firebase-admin/firestore"
import type { Request } from "firebase-functions/https"
import { isbot } from "isbot"
import { z } from "zod"
import { isOnWebsite, linkTagOf } from "@domain/linkTag"
import { dayIn } from "@domain/utils/days"
import { idSchema } from "@domain/values"
import { webLinkSchema } from "@domain/webAddress"
import { type Salt, type Site, SITE_CACHE_MS, siteRef } from "@functions/figures/sites"
import { sourceOf } from "@functions/figures/sourceOf"
import { recordVisit } from "@functions/figures/visits"
import { watchSite } from "@functions/figures/watchSite"
import { callerAddress } from "@functions/platform/http/callerAddress"
import type { Runtime } from "@functions/platform/runtime"
import { timedCache } from "@functions/platform/timedCache"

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
  const cachedSite = timedCache<DocumentSnapshot<Site>>(now, SITE_CACHE_MS)
  const cachedSalt = timedCache<Salt | undefined>(now, SITE_CACHE_MS)

  async function receive(request: Request): Promise<number> {
    if (request.method !== "POST") return STATUS.notPost
    const body: Buffer | undefined = request.rawBody
    if (body && body.length > LARGEST_BODY_BYTES) return STATUS.tooLarge
    const report = parseReport(body)
    if (!report) return STATUS.malformed

    const { site: key, url, referrer } = report
    const snapshot = await cachedSite(key, () => siteRef(store, key).get())
    const site = snapshot.data()
    if (!site) return STATUS.unknownSite
    const userAgent = request.headers["user-agent"]
    if (!userAgent || isbot(userAgent)) return STATUS.received
    if (!site.website || !isOnWebsite(url, site.website)) return STATUS.received

    const watch = (): Promise<Salt | undefined> =>
      cachedSalt(`${key} ${dayIn(now(), site.timeZone)}`, () => watchSite(runtime, snapshot))
    const salt = await watch()
    if (!salt) return STATUS.unknownSite
    await recordVisit(runtime, key, salt, {
      address: callerAddress(request),
      userAgent,
      source: sourceOf(url, referrer ?? ""),
      tag: linkTagOf(url),
    })
    // Renews the watch if it ran out during the write; otherwise this is cached.
    await watch()
    return STATUS.received
  }

  return async (request, response) => {
    response.status(await receive(request))
    response.set({ "Access-Control-Allow-Origin": "*", Allow: "POST" }).end()
  }
}
