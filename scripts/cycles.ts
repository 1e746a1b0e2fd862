export interface Import {
  from: string
  to: string
}

/** What an import leads from and to, such as two files or two folders. */
type Ends = (each: Import) => [string, string]

/** Where two paths part. The files that lie directly in a folder count as one, named `folder/*`. */
const partingOf: Ends = ({ from, to }) => {
  const [ours = [], theirs = []] = [from, to].map((file) => [...file.split("/").slice(0, -1), "*"])
  const depth = ours.findIndex((name, at) => name !== theirs[at]) + 1
  return [ours.slice(0, depth).join("/"), theirs.slice(0, depth).join("/")]
}

/** The imports that make up a circle. Empty if there is none. */
function findCycle(imports: Import[], endsOf: Ends): Import[] {
  const edges = new Map<string, Map<string, Import>>()
  for (const each of imports) {
    const [source, target] = endsOf(each)
    if (source !== target) edges.set(source, (edges.get(source) ?? new Map()).set(target, each))
  }

  const cleared = new Set<string>()
  function search(source: string, trail: Import[]): Import[] {
    const start = trail.findIndex((step) => endsOf(step)[0] === source)
    if (start >= 0) return trail.slice(start)
    if (cleared.has(source)) return []
    for (const [target, step] of edges.get(source) ?? []) {
      const cycle = search(target, [...trail, step])
      if (cycle.length > 0) return cycle
    }
    cleared.add(source)
    return []
  }
  return [...edges.keys()].map((source) => search(source, [])).find(({ length }) => length) ?? []
}

export function findFileCycle(imports: Import[]): Import[] {
  return findCycle(imports, ({ from, to }) => [from, to])
}

/** At any depth. */
export function findFolderCycle(imports: Import[]): Import[] {
  return findCycle(imports, partingOf)
}
