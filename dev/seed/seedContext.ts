import type { WriteBatch } from "firebase-admin/firestore"
import type { Channel } from "@domain/channel"
import type { CollectionName, Row } from "@domain/collections"
import type { Project } from "@domain/project"
import type { Stack } from "../stack/stack"
import type { Business, SampleChannel } from "./business"

/** One business while it is being seeded. Everything lands in one batch. */
export interface SeedContext {
  stack: Stack
  batch: WriteBatch
  uid: string
  business: Business
  project: Project
  /** Its name on the stand-in channels. */
  handle: string
  today: string
}

export type Channels = Map<SampleChannel, Channel>

export function channelId({ id }: Business, { type, place }: SampleChannel): string {
  return `${id}-${type === "manual" ? place : type}`
}

export function put<Name extends CollectionName>(
  seed: SeedContext,
  name: Name,
  row: Row<Name>,
): void {
  seed.batch.set(seed.stack.runtime.store.doc(seed.uid, name, row.id), row)
}
