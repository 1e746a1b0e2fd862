import { observable, runInAction } from "mobx"
import type { ListName, ListParams, ListRow } from "@domain/lists"
import type { Stop } from "@/utils/stop"
import type { Connection } from "../server/connection"
import { type ListCache, listKey, type ListKey } from "./ListCache"

interface Follower {
  params: ListParams<ListName>
  onRows?: (rows: never[]) => void
}

interface LiveList {
  key: ListKey
  followers: Set<Follower>
  listener?: { params: string; stop: Stop }
  failed: boolean
}

const limitOf = ({ params }: Follower): number => ("limit" in params ? params.limit : 0)

/** Keeps one listener open for each list that something follows, and writes it into the cache. */
export class LiveLists {
  private readonly lists = new Map<string, LiveList>()
  private readonly unsupported = observable.set<ListName>()
  private suspended = false

  constructor(
    private readonly connection: Pick<Connection, "watch">,
    readonly cache: ListCache,
    private readonly reportFailing: (anyFailed: boolean) => void,
  ) {}

  follow<Name extends ListName>(
    name: Name,
    params: ListParams<Name>,
    onRows?: (rows: ListRow<Name>[]) => void,
  ): Stop {
    const key = listKey(name, params)
    const list = this.lists.get(key.join()) ?? { key, followers: new Set(), failed: false }
    const follower = { params, onRows }
    this.lists.set(key.join(), list)
    list.followers.add(follower)
    this.listen(list)
    return () => {
      list.followers.delete(follower)
      // A screen that renders anew lets go and follows again at once; that keeps its listener.
      queueMicrotask(() => this.dropIfUnused(list))
    }
  }

  /** Whether the server has said that it has no such list. */
  isUnsupported(name: ListName): boolean {
    return this.unsupported.has(name)
  }

  /** Closes every listener until `resume`. */
  suspend(): void {
    this.suspended = true
    this.lists.forEach((list) => this.fail(list))
  }

  /** Opens the listeners that failed or were suspended. */
  resume(): void {
    this.suspended = false
    this.lists.forEach((list) => this.listen(list))
  }

  private listen(list: LiveList): void {
    const [widest] = [...list.followers].reverse().sort((a, b) => limitOf(b) - limitOf(a))
    const params = JSON.stringify(widest?.params)
    if (!widest || this.suspended || list.listener?.params === params) return
    list.listener?.stop()
    const [name] = list.key
    const stop = this.connection.watch(name, widest.params, (rows) => {
      if (rows.kind === "unsupported") {
        runInAction(() => this.unsupported.add(name))
        return this.mark(list, false)
      }
      if (rows.kind !== "ok") return this.fail(list)
      runInAction(() => this.unsupported.delete(name))
      this.cache.client.setQueryData(list.key, rows.value)
      this.mark(list, false)
      list.followers.forEach(({ onRows }) => onRows?.(rows.value as never[]))
    })
    list.listener = { params, stop }
  }

  private fail(list: LiveList): void {
    list.listener?.stop()
    list.listener = undefined
    this.mark(list, true)
  }

  private dropIfUnused(list: LiveList): void {
    if (list.followers.size > 0 || this.lists.get(list.key.join()) !== list) return
    list.listener?.stop()
    this.lists.delete(list.key.join())
    this.mark(list, false)
  }

  private mark(list: LiveList, failed: boolean): void {
    list.failed = failed
    this.reportFailing([...this.lists.values()].some((each) => each.failed))
  }
}
