import { HANDLERS } from "@functions/entry/dispatch/handlers"
import { WORKERS } from "@functions/entry/dispatch/workers"

jest.mock("sharp", () => {
  throw new Error("sharp was loaded")
})

test("only addPicture loads sharp before it has a picture to handle", async () => {
  const { addPicture, ...others } = HANDLERS
  await import("@functions/entry/createFunctions")
  await import("@functions/entry/ownServer/createApi")
  for (const load of [...Object.values(others), ...Object.values(WORKERS)]) await load()
  await expect(addPicture()).rejects.toThrow("sharp was loaded")
})
