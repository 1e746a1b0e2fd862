export interface Import {
  from: string
  to: string
}

/** Where two paths part. The files that lie directly in a folder count as one, named `folder/*`. */
function partingOf({ from, to }: Import): [string, string] {
  const [ours = [], theirs = []] = [from, to].map((file) => [...file.split("/").slice(0, -1), "*"])
  const depth = ours.findIndex((name, at) => name !== theirs[at]) + 1
  return [ours.slice(0, depth).join("/"), theirs.slice(0, depth).join("/")]
}

/** The imports that make up a circle of folders, at any depth. Empty if there is none. */
export function findFolderCycle(imports: Import[]): Import[] {
  const edges = new Map<string, Map<string, Import>>()
  for (const each of imports) {
    const [source, target] = partingOf(each)
    if (source !== target) edges.set(source, (edges.get(source) ?? new Map()).set(target, each))
  }

  const cleared = new Set<string>()
  function search(folder: string, trail: Import[]): Import[] {
    const start = trail.findIndex((step) => partingOf(step)[0] === folder)
    if (start >= 0) return trail.slice(start)
    if (cleared.has(folder)) return []
    for (const [target, step] of edges.get(folder) ?? []) {
      const cycle = search(target, [...trail, step])
      if (cycle.length > 0) return cycle
    }
    cleared.add(folder)
    return []
  }
  return [...edges.keys()].map((folder) => search(folder, [])).find(({ length }) => length) ?? []
}
