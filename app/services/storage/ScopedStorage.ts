import AsyncStorage from "@react-native-async-storage/async-storage"
import { STORAGE_MIGRATIONS } from "./migrations"

/** A named part of the phone's storage. Each value stands alone, so damage to one spares the rest. */
export class ScopedStorage {
  constructor(
    private readonly prefix = "nodpost/",
    private readonly migrations = STORAGE_MIGRATIONS,
  ) {}

  within(name: string): ScopedStorage {
    return new ScopedStorage(`${this.prefix}${encodeURIComponent(name)}/`, this.migrations)
  }

  /** A value that is damaged, or that the system can't read, counts as missing. */
  async read(name: string): Promise<unknown> {
    try {
      const { version, data } = JSON.parse((await AsyncStorage.getItem(this.prefix + name)) ?? "{}")
      if (!(version >= 1 && version <= this.format)) return undefined
      return this.migrations.slice(version - 1).reduce((old, migrate) => migrate(name, old), data)
    } catch (error) {
      console.warn(`Could not read ${name}`, error)
      return undefined
    }
  }

  async readAll(isWanted: (name: string) => boolean): Promise<[name: string, value: unknown][]> {
    const names = (await this.keys()).map((key) => key.slice(this.prefix.length)).filter(isWanted)
    return Promise.all(names.map(async (name) => [name, await this.read(name)]))
  }

  write(name: string, data: unknown): void {
    const stored = JSON.stringify({ version: this.format, data })
    AsyncStorage.setItem(this.prefix + name, stored).catch((error: unknown) =>
      console.warn(`Could not save ${name}`, error),
    )
  }

  remove(name: string): Promise<void> {
    return AsyncStorage.removeItem(this.prefix + name)
  }

  async wipe(): Promise<void> {
    const keys = await this.keys()
    if (keys.length > 0) await AsyncStorage.multiRemove(keys)
  }

  private get format(): number {
    return this.migrations.length + 1
  }

  private async keys(): Promise<string[]> {
    return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(this.prefix))
  }
}
