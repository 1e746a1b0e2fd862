import type { App } from "firebase-admin/app"
import {
  type CollectionReference,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  getFirestore,
  type PartialWithFieldValue,
  type Query,
  type SetOptions,
} from "firebase-admin/firestore"
import * as logger from "firebase-functions/logger"
import { type CollectionName, parseRow, type Row } from "@domain/collections"
import { describeList, type ListName, type ListParams, type ListRow } from "@domain/lists"
import { Refusal } from "@domain/refusal"
import type { QueryShape } from "@domain/utils/query"

/** A batch or a transaction: whatever makes several writes land together. */
export interface Writer {
  set: <Fields>(
    ref: DocumentReference<Fields>,
    data: PartialWithFieldValue<Fields>,
    options: SetOptions,
  ) => unknown
}

/** The document, or undefined if it is missing or malformed. */
export function rowOf<Name extends CollectionName>(
  name: Name,
  snapshot: DocumentSnapshot,
): Row<Name> | undefined {
  if (!snapshot.exists) return undefined
  const { data, error } = parseRow(name, { ...snapshot.data(), id: snapshot.id })
  if (error) logger.error(`Malformed document ${snapshot.ref.path}`, { issues: error.issues })
  return data
}

/** For jobs, which must not take a malformed document for a deleted one, and end for good. */
export function intactRow<Name extends CollectionName>(
  name: Name,
  snapshot: DocumentSnapshot,
): Row<Name> | undefined {
  const row = rowOf(name, snapshot)
  if (row || !snapshot.exists) return row
  throw new Error(`${snapshot.ref.path} is malformed`)
}

export function requireRow<Name extends CollectionName>(
  name: Name,
  snapshot: DocumentSnapshot,
): Row<Name> {
  const row = rowOf(name, snapshot)
  if (row) return row
  throw new Refusal(`There is no ${snapshot.id} among your ${name}`, { reason: "notFound" })
}

/** Firestore, by Nodpost's paths and schemas. */
export class Store {
  readonly db: Firestore

  constructor(app: App) {
    this.db = getFirestore(app)
    this.db.settings({ ignoreUndefinedProperties: true })
  }

  account(uid: string): DocumentReference {
    return this.db.collection("users").doc(uid)
  }

  collection(uid: string, name: CollectionName): CollectionReference {
    return this.account(uid).collection(name)
  }

  doc(uid: string, name: CollectionName, id: string): DocumentReference {
    return this.collection(uid, name).doc(id)
  }

  /** Every server query is built here, where the tests check that it has its index. */
  query<Fields>(
    collection: CollectionReference<Fields>,
    { filters = [], order, limit }: QueryShape,
  ): Query<Fields> {
    let query: Query<Fields> = collection
    for (const [field, operator, value] of filters) query = query.where(field, operator, value)
    if (order) query = query.orderBy(...order)
    return limit ? query.limit(limit) : query
  }

  async read<Name extends CollectionName>(
    uid: string,
    name: Name,
    id: string,
  ): Promise<Row<Name> | undefined> {
    return rowOf(name, await this.doc(uid, name, id).get())
  }

  async readIntact<Name extends CollectionName>(
    uid: string,
    name: Name,
    id: string,
  ): Promise<Row<Name> | undefined> {
    return intactRow(name, await this.doc(uid, name, id).get())
  }

  async require<Name extends CollectionName>(
    uid: string,
    name: Name,
    id: string,
  ): Promise<Row<Name>> {
    return requireRow(name, await this.doc(uid, name, id).get())
  }

  async find<Name extends CollectionName>(
    uid: string,
    name: Name,
    shape: QueryShape = {},
  ): Promise<Row<Name>[]> {
    const found = await this.query(this.collection(uid, name), shape).get()
    return found.docs.map((snapshot) => rowOf(name, snapshot)).filter((row) => row !== undefined)
  }

  list<Name extends ListName>(
    uid: string,
    name: Name,
    params: ListParams<Name>,
  ): Promise<ListRow<Name>[]> {
    const { collection, ...shape } = describeList(name, params)
    return this.find(uid, collection, shape)
  }
}
