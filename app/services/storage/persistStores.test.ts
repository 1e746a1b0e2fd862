import { applySnapshot, getSnapshot, types } from "mobx-state-tree"
import { persistStores } from "./persistStores"
import { ScopedStorage } from "./ScopedStorage"

const Colours = types.model({ names: types.array(types.string) })

test("a store that has changed shape twice is migrated, and saved in the newest format", async () => {
  new ScopedStorage("test/", []).write("colours", { name: "red" })
  const storage = new ScopedStorage("test/", [
    (_name, { name }) => ({ names: name }),
    (_name, { names }) => ({ names: [names] }),
  ])
  const colours = Colours.create()
  await persistStores(storage, { colours })
  expect(getSnapshot(colours)).toEqual({ names: ["red"] })

  applySnapshot(colours, { names: ["red", "blue"] })
  expect(await storage.read("colours")).toEqual({ names: ["red", "blue"] })
})
