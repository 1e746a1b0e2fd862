import type { Response } from "express"
import type { DocumentReference, DocumentSnapshot } from "firebase-admin/firestore"
import type { Request } from "firebase-functions/https"
import { isbot } from "isbot"
import * as z from "zod"
import { isOnWebsite, linkTagOf } from "@domain/linkTag"
import { dayIn } from "@domain/utils/days"
import { idSchema } from "@domain/values"
import { webLinkSchema } from "@domain/webAddress"
import { type Salt, type Site, SITE_CACHE_MS, siteRef } from "@functions/figures/sites"
import { sourceOf } from "@functions/figures/sourceOf"
import { todaysSalt } from "@functions/figures/todaysSalt"
import { recordVisit } from "@functions/figures/visits"
import { countIfQuiet, watchSite } from "@functions/figures/watchSite"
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

  const cachedFirstVisit = timedCache<symbol>(now, SITE_CACHE_MS)
  const cachedWatch = timedCache<void>(now, SITE_CACHE_MS)

  /** Only the first of this instance's recent visits can be a quiet site's. */
  async function haveCounted(ref: DocumentReference<Site>): Promise<void> {
    const thisVisit = Symbol()
    const isFirst = (await cachedFirstVisit(ref.id, async () => thisVisit)) === thisVisit
    if (isFirst && (await countIfQuiet(runtime, ref))) return
    await cachedWatch(ref.id, () => watchSite(runtime, ref))
  }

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

    const today = dayIn(now(), site.timeZone)
    if (site.fullOn === today) return STATUS.received
    const salt = await cachedSalt(`${key} ${today}`, () => todaysSalt(snapshot, today))
    if (!salt) return STATUS.unknownSite
    const isVisit = await recordVisit(runtime, key, salt, {
      address: callerAddress(request),
      userAgent,
      source: sourceOf(url, referrer ?? ""),
      tag: linkTagOf(url),
    })
    if (isVisit) await haveCounted(snapshot.ref)
    return STATUS.received
  }

  return async (request, response) => {
    response.status(await receive(request))
    response.set({ "Access-Control-Allow-Origin": "*", Allow: "POST" }).end()
  }
}
