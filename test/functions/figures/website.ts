import { createVisitHandler } from "@functions/entry/createVisitHandler"
import { noteWebsiteChange, registerSite, siteRef } from "@functions/figures/sites"
import { aProject } from "../../support/rows"
import { World } from "../support/world"

export const HOME = "https://lindner.example/"
export const BROWSER =
  "Mozilla/5.0 (iPhone; CPU iPhone OS 18_1 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/18.1 Mobile/15E148 Safari/604.1"

/** A world with a bakery whose website reports to four instances of the visit function. */
export class WebsiteWorld extends World {
  readonly project = aProject({ website: HOME })
  readonly site = siteRef(this.store, this.project.siteKey)
  private readonly instances = Array.from({ length: 4 }, () => createVisitHandler(this.runtime))

  async open() {
    await this.addOwner()
    await this.save(this.project, true)
    return this
  }

  async save(project: ReturnType<typeof aProject>, isNew = false) {
    const batch = this.store.db.batch()
    const former = await this.store.read("owner", "projects", project.id)
    if (former) noteWebsiteChange(batch, this.runtime, "owner", former, project.website)
    batch.set(this.store.doc("owner", "projects", project.id), project)
    registerSite(batch, this.runtime, "owner", project, isNew)
    await batch.commit()
  }

  /** Returns the HTTP status. */
  async visit({ visitor = 1, instance = 0, headers = {}, request = {}, ...report }: any = {}) {
    const body = { site: this.project.siteKey, url: HOME, referrer: "", ...report }
    const response = { status: jest.fn(), set: jest.fn().mockReturnThis(), end: jest.fn() }
    await this.instances[instance](
      {
        method: "POST",
        rawBody: Buffer.from(JSON.stringify(body)),
        headers: { "user-agent": BROWSER, "x-forwarded-for": `2001:db8:${visitor}::1`, ...headers },
        ...request,
      },
      response as any,
    )
    return response.status.mock.calls[0][0]
  }

  /** Stats after that much time has passed. */
  async statsAfter(milliseconds: number) {
    this.advance(milliseconds)
    await this.settle()
    return this.store.require("owner", "stats", this.project.id)
  }

  override close() {
    jest.restoreAllMocks()
    return super.close()
  }

  async storedVisits() {
    return (await this.site.collection("visits").get()).docs
  }
}
