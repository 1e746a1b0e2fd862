import { randomUUID } from "node:crypto"
import type { Transaction } from "firebase-admin/firestore"
import { type Channel, CHANNEL_TYPES, MOST_CHANNELS } from "@domain/channel"
import { describeList } from "@domain/lists"
import { placeRules } from "@domain/place"
import { Refusal } from "@domain/refusal"
import { linkTagFor, stableId } from "@functions/platform/hashing"
import { rowOf, type Store } from "@functions/platform/store/store"
import type { Identity } from "./driver/driver"

export async function readChannels(
  transaction: Transaction,
  store: Store,
  uid: string,
  scope: string,
): Promise<Channel[]> {
  const { docs } = await transaction.get(
    store.query(store.collection(uid, "channels"), describeList("channels", { scope })),
  )
  return docs.flatMap((stored) => rowOf("channels", stored) ?? [])
}

export function requireRoomForChannels(count: number): void {
  if (count <= MOST_CHANNELS) return
  throw new Refusal(`A project has at most ${MOST_CHANNELS} channels`, {
    reason: "tooLong",
    field: "channels",
    limit: MOST_CHANNELS,
  })
}

type Chosen = Pick<Channel, "id" | "projectId" | "type" | "name" | "place" | "feed"> &
  Partial<Pick<Channel, "audience" | "createdAt">>

/** A place sets the length, unless the channel's own server states it. */
export function composeChannel(identity: Identity, chosen: Chosen, now: Date): Channel {
  const { fixedPlace } = CHANNEL_TYPES[chosen.type]
  const place = fixedPlace ?? chosen.place
  return {
    ...identity,
    ...chosen,
    place,
    lengthRule: fixedPlace ? identity.lengthRule : placeRules({ place }).lengthRule,
    audience: chosen.audience ?? (place === "forum" ? "community" : "social"),
    linkTag: linkTagFor(chosen.id),
    state: "connected",
    connectedAt: now.toISOString(),
    createdAt: chosen.createdAt ?? now.toISOString(),
  }
}

/** The same request gives the same id, and never that of another project's channel. */
export function newChannelId(projectId: string, requestId: string = randomUUID()): string {
  return stableId(projectId, requestId)
}
