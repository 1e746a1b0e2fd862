import type { Language } from "@domain/values"
import { addressRef, findUid } from "@functions/accounts/addresses"
import type { Stack } from "../stack/stack"
import { TEST_LOGIN } from "../testLogin"
import { seedOwner } from "./seedOwner"

/** Starts over. The test account and its devices stay, so that a signed-in app goes on working. */
export async function reseed(stack: Stack, language?: Language): Promise<void> {
  const { store } = stack.runtime
  const uid = await findUid(store, TEST_LOGIN.email)
  const collections = await store.db.listCollections()
  const documents = await Promise.all(collections.map((collection) => collection.listDocuments()))
  for (const document of documents.flat()) {
    if (document.path === addressRef(store, TEST_LOGIN.email).path) continue
    const parts = document.path === `users/${uid}` ? await document.listCollections() : [document]
    for (const part of parts) if (part.id !== "devices") await store.db.recursiveDelete(part)
  }
  stack.mastodon.reset()
  stack.webhooks.reset()
  stack.websites.reset()
  await seedOwner(stack, { uid, language })
}
