import express from "express"
import sharp, { type Sharp } from "sharp"
import type { RequestInit } from "undici"
import { listen, type Running } from "@dev/standIns/listen"
import { createPictureHandler } from "@functions/pictures/createPictureHandler"
import { aProject } from "../../support/rows"
import { World } from "../support/world"

export function plainImage(width = 800, height = 600, background = "#c03020"): Sharp {
  return sharp({ create: { width, height, channels: 3, background } })
}

/** The colour at that share of the width and the height. */
export async function colorAt(file: Buffer, across = 0.5, down = 0.5) {
  const { data, info } = await sharp(file).raw().toBuffer({ resolveWithObject: true })
  const at =
    (Math.floor(down * info.height) * info.width + Math.floor(across * info.width)) * info.channels
  return [...data.subarray(at, at + 3)]
}

/** A World with an owner, a project and the function `picture`. */
export class Gallery extends World {
  private server!: Running

  static async open() {
    const gallery = new Gallery()
    gallery.server = await listen(express().use("/picture", createPictureHandler(gallery.runtime)))
    await gallery.put(await gallery.addOwner(), "projects", aProject())
    return gallery
  }

  async add(file?: Buffer | string, fields = {}) {
    const data = (file ?? (await plainImage().jpeg().toBuffer())).toString("base64")
    return (await this.call("owner", "addPicture", { projectId: "bakery", data, ...fields }))
      .picture
  }

  get(address: string, init?: RequestInit) {
    return fetch(address.replace(this.runtime.functionsUrl, this.server.url), init)
  }

  async load(address: string) {
    return Buffer.from(await (await this.get(address)).arrayBuffer())
  }

  /** Of the full address and of the small one. */
  statuses({ url, smallUrl }: { url: string; smallUrl: string }) {
    return Promise.all(
      [url, smallUrl].map(async (each) => (await this.get(each, { method: "HEAD" })).status),
    )
  }

  async allow(pictures: number) {
    await this.store.account("owner").update({ "allowances.pictures": pictures })
  }

  override async close() {
    await this.server.close()
    await super.close()
  }
}
