import * as SecureStore from "expo-secure-store"

/** Holds the own server's tokens. */
export interface TokenStorage {
  read: () => Promise<string | null>
  write: (value: string) => Promise<void>
  erase: () => Promise<void>
}

const KEY = "nodpost.tokens"

export function secureTokenStorage(): TokenStorage {
  // Approving from a notification may need the tokens while the screen is locked.
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }
  return {
    read: () => SecureStore.getItemAsync(KEY, options),
    write: (value) => SecureStore.setItemAsync(KEY, value, options),
    erase: () => SecureStore.deleteItemAsync(KEY, options),
  }
}
